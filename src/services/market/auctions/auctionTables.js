import { parseNumber } from '../../../utils/numbers';
import { ParseError } from '../../sourceErrors';

// Replacement tables are left out, because USDA prints per-head prices under "Per Cwt" there.
const USED_SECTIONS = {
  'FEEDER CATTLE': { category: 'feeder', classes: { STEERS: 'steer', HEIFERS: 'heifer', BULLS: 'bull' } },
  'SLAUGHTER CATTLE': { category: 'slaughter', classes: { COWS: 'cow', BULLS: 'bull' } },
};
const SECTION_PATTERN = /^(?:FEEDER|SLAUGHTER|REPLACEMENT) [A-Z/ &]+$/;
const TABLE_HEADING_PATTERN = /^([A-Z][^a-z(]*?)(?: -(?: (.*?))?)? ?\((Per [^/()]+?) ?\/[^()]*\)$/;
const WEIGHT = String.raw`([\d,]+)`;
const PRICE = String.raw`([\d,]+\.\d\d)`;
// Groups: head, lowest, highest and average weight, lowest, highest and average price, and the remainder.
const ROW_PATTERN = new RegExp(
  String.raw`^(?:([\d,]+)\t)?${WEIGHT}(?: ?- ?${WEIGHT})?\t${WEIGHT}\t${PRICE}(?: ?- ?${PRICE})?\t${PRICE}(?:\t(.*))?$`,
);
// A line with a cell of digits or with a price is a row, however damaged. Wrapped notes have neither.
const ROW_HINT_PATTERN = /(?:^|\t)[\d,. -]+(?:\t|$)|\d\.\d\d/;
const RECEIPTS_PATTERN = /^(?:Total Receipts|(?:Feeder|Slaughter|Replacement) [\w/ &]+):$/;
const CLOSING_NOTES_PATTERN = /^(?:Please Note|Explanatory Notes):/;
const DRESSING_PATTERN = /^(?:Very )?(?:Low|Average|High)$/;

/** A cell of the "Dressing" column gets its name; the remaining cells are the reporter's note. */
function buildNote(cells, category) {
  const isDressing = (cell, index) => category === 'slaughter' && index === 0 && DRESSING_PATTERN.test(cell);
  return cells.map((cell, index) => (isDressing(cell, index) ? `${cell} dressing` : cell)).join(', ');
}

function parseLot(cells, table) {
  const match = ROW_PATTERN.exec(cells.join('\t'));
  const numbers = match?.slice(1, 8).map((text) => text && parseNumber(text)) ?? [];
  const [head = 0, weightLow, weightHigh = weightLow, avgWeightLb, priceLow, priceHigh = priceLow, avgPrice] =
    numbers;
  // Without this check, a row that lost a weight cell would pass as a row without a head count.
  const hasAlignedCells = head > 0 || (weightLow <= avgWeightLb && avgWeightLb <= weightHigh);
  if (!(avgWeightLb > 0 && avgPrice > 0 && hasAlignedCells) || numbers.some(Number.isNaN)) {
    throw new ParseError(
      `Unreadable row in the ${table.category} ${table.class} table: "${cells.join(' | ')}"`,
    );
  }
  const note = buildNote(match[8]?.split('\t') ?? [], table.category);
  return { ...table, head, avgWeightLb, priceLow, priceHigh, avgPrice, note };
}

function findUsedTable(section, [, className, grade = '', priceUnit]) {
  const cattleClass = section?.classes[className];
  return cattleClass && priceUnit === 'Per Cwt'
    ? { category: section.category, class: cattleClass, grade: grade.trim() }
    : null;
}

/** True for a section heading and for the notes that close the report. */
export function isSectionStart(cells) {
  return (cells.length === 1 && SECTION_PATTERN.test(cells[0])) || CLOSING_NOTES_PATTERN.test(cells[0]);
}

export function isReceiptsLine([label]) {
  return RECEIPTS_PATTERN.test(label);
}

/** Returns the lots of the used tables in `lines`, from which page headers and footers have been removed. */
export function parseLots(lines) {
  const lots = [];
  let section = null;
  let table = null;

  for (const cells of lines) {
    const text = cells.join(' ');
    const heading = text.includes('(Per ') && TABLE_HEADING_PATTERN.exec(text.replace(/\s+/g, ' '));
    if (isSectionStart(cells) || isReceiptsLine(cells)) {
      section = USED_SECTIONS[text];
      table = null;
    } else if (heading) {
      table = findUsedTable(section, heading);
    } else if (table && ROW_HINT_PATTERN.test(cells.join('\t'))) {
      lots.push(parseLot(cells, table));
    } else if (section && text.includes('(Per ')) {
      throw new ParseError(`Unreadable table heading: "${text}"`);
    }
  }
  return lots.filter((lot) => lot.head > 0);
}
