import { colors } from './theme';

/** How each metric is presented. `method` and `credit` end its history screen. */
export const RANGE_METRICS = {
  drought: {
    title: 'Drought',
    route: 'DroughtHistory',
    icon: 'sunny',
    color: '#B45309',
    method:
      'Rimrock shows the worst class found anywhere in the county, so your own ground may be in better shape. A new map comes out each Thursday.',
    credit: 'U.S. Drought Monitor, by NDMC, USDA, NOAA and NASA',
    url: 'https://droughtmonitor.unl.edu/',
  },
  snowpack: {
    title: 'Snowpack',
    route: 'SnowpackHistory',
    icon: 'snow',
    color: colors.water,
    method:
      'Inches are the water held in the snow, not its depth. Rimrock compares the county’s mountain stations with their median for the same date in the last ten winters, or in 1991–2020 until it has those winters.',
    credit: 'USDA NRCS snow stations (SNOTEL)',
    url: 'https://www.nrcs.usda.gov/montana/snow-survey',
  },
  wyPrecip: {
    title: 'Precipitation',
    route: 'PrecipitationHistory',
    icon: 'rainy',
    color: '#0369A1',
    method:
      'Rain and melted snow across the county since the water year began on October 1. Normal is the 1991–2020 average for the same months. Each month is added about the 10th of the next.',
    credit: 'NOAA National Centers for Environmental Information',
    url: 'https://www.ncei.noaa.gov/access/monitoring/climate-at-a-glance/county/time-series',
  },
  forage: {
    title: 'Forage',
    route: 'ForageHistory',
    icon: 'leaf',
    color: colors.action,
    method:
      'Rimrock works out this score from USDA’s satellite estimates. It is the share of years since 2000 that had grown less grass by the same date. It measures growth, not what is left after grazing, and runs about three weeks behind.',
    credit: 'USDA ARS Rangeland Analysis Platform',
    url: 'https://rangelands.app/',
  },
  streamflow: {
    title: 'Streamflow',
    route: 'StreamflowHistory',
    icon: 'water',
    color: '#0E7490',
    method:
      'The percentile ranks the day’s flow against the same date in past years: the 25th to the 75th is normal. Rimrock uses the county’s largest stream with a working gauge and ten years of record.',
    credit: 'U.S. Geological Survey stream gauges',
    url: 'https://waterdata.usgs.gov/',
  },
};
