export const DEFAULT_SETTINGS = {
  ranchName: '',
  ranchLat: null,
  ranchLon: null,
  /** Five-digit FIPS code of the home county, or '' before one is chosen. */
  county: '',
  /** 'F' or 'C' */
  units: 'F',
  /** ISO time of the last "Refresh data" in which every source answered. */
  lastRefresh: null,
  /** Ids of the markets shown in addition to the two Billings auctions. */
  extraAuctions: [],
  /** `{ sex: 'steer' | 'heifer', weightLb, headCount }` */
  myCalves: null,
  /** `yyyy-MM`; null means October of the current year. */
  placementMonth: null,
  /** Shared by the futures and break-even screens. */
  daysOnFeed: 150,
  /** The break-even inputs that the user typed, as numbers by input name. */
  breakEvenInputs: {},
  /** The offer inputs that the user typed, by input name. */
  offerInputs: {},
};
