import { formatMonth } from '../../utils/formatDates';

// The cattle values are USDA's expected prices. They derive from CME futures, but are not exchange quotes.
const CATTLE = { unit: '$/cwt', fractionDigits: 2, sourceLabel: 'USDA expected price' };

export const COMMODITIES = {
  LE: { ...CATTLE, name: 'Live Cattle', shortName: 'Live' },
  GF: { ...CATTLE, name: 'Feeder Cattle', shortName: 'Feeder' },
  // Corn trades in quarter cents.
  ZC: { name: 'Corn', shortName: 'Corn', unit: '$/bu', fractionDigits: 4, sourceLabel: 'CBOT futures' },
};

/** "USDA expected price, Mar 2027" or "CBOT futures, Dec 2026" */
export function formatQuoteSource({ commodity, contractMonth }) {
  return `${COMMODITIES[commodity].sourceLabel}, ${formatMonth(contractMonth)}`;
}
