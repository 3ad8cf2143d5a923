import { DAY_MS, MINUTE_MS } from '../../../constants/durations';
import { mergeByDate } from '../../../domain/signals/priceSeries';
import {
  buildShareMonths,
  hasConsecutiveMonths,
  REQUIRED_MONTH_COUNT,
} from '../../../domain/signals/rancherShare';
import { ParseError } from '../../sourceErrors';
import { parsePriceSpreads } from './priceSpreadParser';

const ERS_ORIGIN = 'https://www.ers.usda.gov';
const PRODUCT_PAGE_URL = `${ERS_ORIGIN}/data-products/meat-price-spreads`;
const CURRENT_PATH = '/media/5020/choice-beef-values-and-spreads-and-the-all-fresh-retail-value.csv';
const HISTORY_PATH = '/media/5028/historical-monthly-price-spread-data-for-beef-pork-broilers.csv';
const HISTORY_TIMEOUT_MS = MINUTE_MS;
// The history file is 1.2 MB and changes yearly, so a gap that it did not fill is retried rarely.
const HISTORY_RETRY_MS = 30 * DAY_MS;

/** ERS renumbers its files, and the product page then links the same file name. Only ERS links are followed. */
async function findMovedFileUrl(httpClient, path) {
  const fileName = path.split('/').at(-1);
  const html = await httpClient.getText(PRODUCT_PAGE_URL);
  const url = [...html.matchAll(/href="([^"]+)"/g)]
    .map(([, href]) => (href.startsWith('/') ? ERS_ORIGIN + href : href))
    .find((href) => href.startsWith(`${ERS_ORIGIN}/`) && href.includes(`/${fileName}`));
  if (!url) throw new ParseError(`${PRODUCT_PAGE_URL} does not link ${fileName}`);
  return url;
}

async function fetchValues(httpClient, path, options) {
  const text = await httpClient.getText(ERS_ORIGIN + path, options).catch(async (error) => {
    if (error.status !== 404) throw error;
    return httpClient.getText(await findMovedFileUrl(httpClient, path), options);
  });
  return parsePriceSpreads(text);
}

/** Without the history file the share is still correct, and only lacks its average until a later refresh. */
async function addHistory({ httpClient, clock }, { values, historyFetchedAt }) {
  const isRetryDue = historyFetchedAt === null || Math.abs(clock.now() - historyFetchedAt) > HISTORY_RETRY_MS;
  if (hasConsecutiveMonths(values, REQUIRED_MONTH_COUNT) || !isRetryDue) return { values, historyFetchedAt };

  try {
    const historyValues = await fetchValues(httpClient, HISTORY_PATH, { timeoutMs: HISTORY_TIMEOUT_MS });
    return { values: mergeByDate([...historyValues, ...values], 'month'), historyFetchedAt: clock.now() };
  } catch {
    return { values, historyFetchedAt };
  }
}

/** Besides `months`, the data keeps the 120 `values` that they derive from. The current file takes precedence. */
export async function loadShare(dependencies, previousData) {
  const currentValues = await fetchValues(dependencies.httpClient, CURRENT_PATH);
  const { values, historyFetchedAt } = await addHistory(dependencies, {
    values: mergeByDate([...(previousData?.values ?? []), ...currentValues], 'month'),
    historyFetchedAt: previousData?.historyFetchedAt ?? null,
  });
  const recentValues = values.slice(-REQUIRED_MONTH_COUNT);
  return { months: buildShareMonths(recentValues), values: recentValues, historyFetchedAt };
}
