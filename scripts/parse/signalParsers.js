import { buildShareMonths } from '../../src/domain/signals/rancherShare';
import { parseCutout, parseFedCash } from '../../src/services/market/datamart/datamartParsers';
import { parseCornReport } from '../../src/services/market/futures/cornParser';
import { parseLrpArchive } from '../../src/services/market/futures/lrpParser';
import { parsePriceSpreads } from '../../src/services/market/share/priceSpreadParser';
import { parseJson } from '../../src/services/sourceErrors';

export const SIGNAL_PARSERS = {
  corn: parseCornReport,
  lrp: parseLrpArchive,
  'fed-cash': (bytes) => ({ weeks: parseFedCash(parseJson(bytes.toString())) }),
  cutout: (bytes) => ({ days: parseCutout(parseJson(bytes.toString())) }),
  share: async (bytes) => ({ months: buildShareMonths(await parsePriceSpreads(bytes.toString())) }),
};
