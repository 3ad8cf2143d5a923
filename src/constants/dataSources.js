import { RANGE_METRICS } from './rangeMetrics';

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
      ...Object.values(RANGE_METRICS).map(({ credit, title, url }) => ({ name: credit, usage: title, url })),
      { name: 'U.S. Census Bureau', usage: 'County outlines', url: 'https://www.census.gov' },
    ],
  },
];
