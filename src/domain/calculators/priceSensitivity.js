import { calculateBreakEven } from '../breakEven';

const FED_PRICE_OFFSETS = [10, 5, 0, -5, -10];
const CORN_PRICE_OFFSETS = [-0.5, 0, 0.5];

function listPricesAround(price, offsets) {
  return offsets.map((offset) => price + offset).filter((candidate) => candidate > 0);
}

/** Returns the break-even in $/cwt for fed prices (rows) and `cornPrices` (columns) around those of `inputs`. */
export function buildPriceSensitivity(inputs) {
  const cornPrices = listPricesAround(inputs.cornPricePerBushel, CORN_PRICE_OFFSETS);
  const rows = listPricesAround(inputs.fedPricePerCwt, FED_PRICE_OFFSETS).map((fedPricePerCwt) => ({
    fedPricePerCwt,
    maxPricesPerCwt: cornPrices.map(
      (cornPricePerBushel) =>
        calculateBreakEven({ ...inputs, fedPricePerCwt, cornPricePerBushel }).maxPricePerCwt,
    ),
  }));
  return { cornPrices, rows };
}
