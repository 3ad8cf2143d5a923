export const DATA_SOURCE_GROUPS = [
  {
    title: 'Markets',
    sources: [
      {
        name: 'USDA AMS Market News',
        usage: 'Auction reports and corn settlements',
        url: 'https://mymarketnews.ams.usda.gov',
      },
      {
        name: 'USDA Livestock Mandatory Reporting',
        usage: 'Five-area fed cash and boxed beef cutout',
        url: 'https://mpr.datamart.ams.usda.gov',
      },
      {
        name: 'USDA Economic Research Service',
        usage: 'Meat price spreads, for the rancher share',
        url: 'https://www.ers.usda.gov/data-products/meat-price-spreads',
      },
      {
        name: 'USDA Risk Management Agency',
        usage: 'Expected fed and feeder prices, derived from CME futures',
        url: 'https://pubfs-rma.fpac.usda.gov/pub/References/adm_livestock/',
      },
    ],
  },
  {
    title: 'Weather and range',
    sources: [
      { name: 'National Weather Service', usage: 'Forecasts and alerts', url: 'https://www.weather.gov' },
      { name: 'USDA NRCS SNOTEL', usage: 'Snowpack', url: 'https://wcc.sc.egov.usda.gov' },
      {
        name: 'NOAA NCEI Climate at a Glance',
        usage: 'Water-year precipitation',
        url: 'https://www.ncei.noaa.gov/access/monitoring/climate-at-a-glance/',
      },
      {
        name: 'U.S. Drought Monitor',
        usage: 'Drought class, by NDMC, USDA, NOAA and NASA',
        url: 'https://droughtmonitor.unl.edu',
      },
      { name: 'U.S. Geological Survey', usage: 'Streamflow', url: 'https://waterdata.usgs.gov' },
      {
        name: 'USDA Rangeland Analysis Platform',
        usage: 'Plant growth, from which Rimrock computes the forage score',
        url: 'https://rangelands.app',
      },
      { name: 'U.S. Census Bureau', usage: 'County outlines', url: 'https://www.census.gov' },
    ],
  },
];
