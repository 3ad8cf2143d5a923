import { sort } from 'd3-array';
import { ParseError } from '../../sourceErrors';

const ARCHIVE_PATTERN = /\s(\d+) <a href="[^"]*">(\d{4}_ADMLivestockLrp_Daily_\d{8}\.zip)</g;
// Each morning a stub of a few KB appears under the name that the full archive takes in the afternoon.
const MIN_ARCHIVE_SIZE = 500_000;

/** Returns the file names of the full LRP archives in an RMA directory listing, newest first. */
export function parseLrpListing(html) {
  if (!html.includes('adm_livestock')) throw new ParseError('Content is not the RMA directory listing');
  const names = [...html.matchAll(ARCHIVE_PATTERN)]
    .filter(([, size]) => Number(size) > MIN_ARCHIVE_SIZE)
    .map(([, , name]) => name);
  return sort(names).reverse();
}
