import { range, sum } from 'd3-array';
import { DAY_MS } from '../../src/constants/durations';
import { toTime } from '../../src/utils/dates';
import { buildAuctionPdf, buildTable } from '../../test/fixtures/auctionReport';
import { getSampleNoise } from './sampleNoise';

const SLAUGHTER = 'SLAUGHTER CATTLE';
const UNWEANED_MAX_WEIGHT_LB = 700;
// `price` is at the first weight and changes by `slope` for each 50 lb; `head` is at the busiest weight.
const TABLE_MODELS = [
  { className: 'STEERS', weights: [350, 850], price: 545, slope: -0.058, head: 330 },
  {
    className: 'STEERS',
    grade: 'Medium and Large 1-2',
    weights: [400, 700],
    price: 484,
    slope: -0.055,
    head: 60,
  },
  { className: 'HEIFERS', weights: [350, 800], price: 492, slope: -0.053, head: 190 },
  {
    className: 'HEIFERS',
    grade: 'Medium and Large 1-2',
    weights: [400, 650],
    price: 438,
    slope: -0.05,
    head: 45,
  },
  { className: 'BULLS', weights: [450, 650], price: 438, slope: -0.06, head: 12 },
  {
    section: SLAUGHTER,
    className: 'COWS',
    grade: 'Boner 80-85%',
    weights: [1150, 1550],
    price: 136,
    slope: 0.009,
    head: 42,
  },
  {
    section: SLAUGHTER,
    className: 'BULLS',
    grade: '1-2',
    weights: [1750, 2000],
    price: 172,
    slope: 0.01,
    head: 9,
  },
];
const COMMENT_LINES = [
  'Compared to last week: Steer and heifer calves sold on good demand for a moderate',
  'offering. Most calves were unweaned and came with two rounds of shots. Yearlings were',
  'too lightly tested for a trend. Weigh-up cows sold on moderate demand.',
  'Supply included: 91% Feeder Cattle (57% Steers, 42% Heifers, 1% Bulls); 9% Slaughter Cattle.',
];

function buildLots(model, { reportId, saleDate, size }) {
  const marketLevel =
    1 + 0.035 * Math.sin(toTime(saleDate) / (45 * DAY_MS)) + 0.01 * getSampleNoise(reportId, saleDate);
  const lowWeights = range(...model.weights, 50);
  return lowWeights.map((lowLb, index) => {
    const getNoise = (name) => getSampleNoise(reportId, saleDate, model.price, lowLb, name);
    const share = Math.exp(-(((index - lowWeights.length * 0.4) / (lowWeights.length * 0.3)) ** 2));
    const head = Math.ceil(model.head * size * share * (1 + 0.25 * getNoise('head')));
    const price = model.price * (1 + model.slope) ** index * marketLevel * (1 + 0.006 * getNoise('price'));
    const spread = head < 5 ? 0 : price * (0.035 + 0.01 * getNoise('spread'));
    const feederNotes = lowLb < UNWEANED_MAX_WEIGHT_LB ? ['Unweaned'] : [];
    return {
      head,
      weightLb: lowLb + 25 + Math.round(12 * getNoise('weight')),
      price,
      ...(spread > 0 && { priceLow: Math.floor(price - spread), priceHigh: Math.ceil(price + spread) }),
      notes: model.section === SLAUGHTER ? ['Average'] : feederNotes,
    };
  });
}

/** Writes the sample report of a sale. `size` scales its head counts. */
export function buildSampleSalePdf(sale) {
  const lotsByTable = TABLE_MODELS.map((model) => buildLots(model, sale));
  const countHead = (section) =>
    sum(
      lotsByTable.filter((_lots, index) => TABLE_MODELS[index].section === section).flat(),
      (lot) => lot.head,
    );
  return buildAuctionPdf({
    ...sale,
    receipts: { 'Feeder Cattle': countHead(undefined), 'Slaughter Cattle': countHead(SLAUGHTER) },
    commentLines: COMMENT_LINES,
    tables: TABLE_MODELS.map((model, index) => buildTable(lotsByTable[index], model)),
  });
}
