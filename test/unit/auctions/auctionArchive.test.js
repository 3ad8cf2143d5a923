import { AUCTIONS } from '../../../src/constants/auctions';
import { createSources } from '../../../src/services/createServices';
import { parseArchiveListing } from '../../../src/services/market/auctions/archiveListing';
import { ParseError, UnreachableError } from '../../../src/services/sourceErrors';
import { createFakePlatform } from '../../fakes/fakePlatform';
import { buildArchiveListing } from '../../fixtures/auctionArchive';

const RELEASE = { reportId: 1774, saleDate: '2026-10-14' };
const [AUCTION] = AUCTIONS;

const parseReleases = (...releases) =>
  parseArchiveListing(buildArchiveListing(releases.map((release) => ({ ...RELEASE, ...release }))));

function setUpArchive() {
  const platform = createFakePlatform();
  const { marketSource } = createSources(platform);
  const listStoredDates = async () =>
    (await marketSource.readSales(AUCTION.id)).map(({ saleDate }) => saleDate);
  return { network: platform.network, marketSource, listStoredDates };
}

describe('the archive listing', () => {
  test('gives each sale its permanent address', () => {
    expect(parseReleases({ documentUrl: '/filerepo/a.pdf' })).toEqual([
      { saleDate: '2026-10-14', reportUrl: 'https://mymarketnews.ams.usda.gov/filerepo/a.pdf' },
    ]);
  });

  test('dates a weekly summary by its last day', () => {
    const row = {
      file_extension: 'pdf',
      document_url: '/a.pdf',
      report_date: '10/04/2026 - Sat, 10/10/2026',
    };
    expect(parseArchiveListing({ data: [row] })[0].saleDate).toBe('2026-10-10');
  });

  test('takes the last release of a corrected sale', () => {
    const sales = parseReleases({}, { publishedAt: '2026-10-16', documentUrl: '/corrected.pdf' }, {});
    expect(sales).toMatchObject([{ reportUrl: expect.stringContaining('corrected') }]);
  });

  test.each([
    'https://files.example/a.pdf',
    '//files.example/a.pdf',
    'https://www.usda.gov.example/a.pdf',
    'https://www.usda.gov@files.example/a.pdf',
    'http://www.usda.gov/a.pdf',
  ])('drops the address %s', (documentUrl) => {
    expect(parseReleases({ documentUrl })).toEqual([]);
  });

  test('is rejected without a data array', () => {
    expect(() => parseArchiveListing({ message: 'error' })).toThrow(ParseError);
  });
});

describe('earlier sales', () => {
  test('continue from the sales already stored, across months', async () => {
    const { marketSource, listStoredDates } = setUpArchive();
    await marketSource.downloadEarlierSales(AUCTION, 2);
    await marketSource.downloadEarlierSales(AUCTION, 2);
    expect(await listStoredDates()).toEqual(['2026-10-21', '2026-10-14', '2026-10-07', '2026-09-30']);
  });

  test('skip an unreadable report', async () => {
    const { network, marketSource, listStoredDates } = setUpArchive();
    network.addEndpoint({ pattern: /filerepo.*2026-10-14/, respond: () => '<html></html>' });
    await marketSource.downloadEarlierSales(AUCTION, 2);
    expect(await listStoredDates()).toEqual(['2026-10-21', '2026-10-07']);
  });

  test('stop without a retry when the archive is unreachable', async () => {
    const { network, marketSource } = setUpArchive();
    network.setMode('auctionArchive', 'unreachable');
    await expect(marketSource.downloadEarlierSales(AUCTION, 2)).rejects.toThrow(UnreachableError);
    expect(network.requests).toHaveLength(AUCTION.reports.length);
  });

  test('reject a document of another date', async () => {
    const { marketSource } = setUpArchive();
    const [sale] = await marketSource.fetchArchivedSales('A', 1774, '2026-10');
    await expect(marketSource.downloadArchivedSale({ ...sale, saleDate: '2026-10-01' })).rejects.toThrow(
      ParseError,
    );
  });
});
