import { HOUR_MS } from './durations';

/**
 * `reports` are USDA Market News report ids; a barn with two sale days has two, told apart by `day`.
 * The first report is year-round, and a second is seasonal.
 * A summary adds up one week of a state's barns. `shortName` labels an added auction in a compact list.
 */
export const AUCTIONS = [
  {
    id: 'A',
    name: 'Public Auction Yards',
    location: 'Billings, Montana',
    isDefault: true,
    isSummary: false,
    reports: [
      { id: 1774, day: 'Wednesday' },
      { id: 1776, day: 'Friday' },
    ],
  },
  {
    id: 'B',
    name: 'Billings Livestock Commission',
    location: 'Billings, Montana',
    isDefault: true,
    isSummary: false,
    reports: [
      { id: 1777, day: 'Thursday' },
      { id: 1775, day: 'Monday' },
    ],
  },
  {
    id: 'miles-city',
    name: 'Miles City Livestock Commission',
    shortName: 'Miles City',
    location: 'Miles City, Montana',
    isSummary: false,
    reports: [{ id: 1773 }],
  },
  {
    id: 'torrington',
    name: 'Torrington Livestock',
    shortName: 'Torrington',
    location: 'Torrington, Wyoming',
    isSummary: false,
    reports: [{ id: 2103 }],
  },
  {
    id: 'riverton',
    name: 'Riverton Livestock',
    shortName: 'Riverton',
    location: 'Riverton, Wyoming',
    isSummary: false,
    reports: [{ id: 2104 }],
  },
  {
    id: 'montana',
    name: 'Montana weekly summary',
    shortName: 'Montana',
    location: 'Includes Billings and Miles City',
    isSummary: true,
    reports: [{ id: 1778 }],
  },
  {
    id: 'north-dakota',
    name: 'North Dakota weekly summary',
    shortName: 'North Dakota',
    location: 'North Dakota barns',
    isSummary: true,
    reports: [{ id: 2100 }],
  },
  {
    id: 'south-dakota',
    name: 'South Dakota weekly summary',
    shortName: 'South Dakota',
    location: 'South Dakota barns',
    isSummary: true,
    reports: [{ id: 2027 }],
  },
];

/** Plural names by class, in display order. */
export const CATTLE_CLASS_NAMES = { steer: 'Steers', heifer: 'Heifers', bull: 'Bulls', cow: 'Cows' };

export const BUCKET_WIDTH_LB = 50;
export const THIN_BUCKET_HEAD = 20;
export const SALE_RETENTION_MONTHS = 24;
export const AUCTION_MAX_AGE_MS = 6 * HOUR_MS;
/** Beyond five weeks, a difference between two sales shows the season rather than the market's move. */
export const MAX_COMPARISON_DAYS = 35;
/** Each barn sells at least once a week, and each report once a week at most. */
export const SALE_WEEK_DAYS = 7;
export const ARCHIVE_ORIGIN = 'https://mymarketnews.ams.usda.gov';
