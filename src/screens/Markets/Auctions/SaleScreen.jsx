import { useState } from 'react';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import SourceState from '../../../components/SourceState';
import { CATTLE_CLASS_NAMES } from '../../../constants/auctions';
import { getInitialClass } from '../../../domain/auctions/headline';
import { listMissingSales, sortSales } from '../../../domain/auctions/sales';
import { useAuctions } from '../../../hooks/useAuctions';
import { useArchivedSales, useSaleDownload } from '../../../hooks/useSaleArchive';
import { useSaleHistory } from '../../../hooks/useSaleHistory';
import { useSetting } from '../../../hooks/useSettings';
import NoSaleState from './NoSaleState';
import SalePickers from './SalePickers';
import SaleResults from './SaleResults';

const CLASS_OPTIONS = Object.entries(CATTLE_CLASS_NAMES).map(([value, label]) => ({ value, label }));

function DownloadedSale({ auction, archivedSale, children }) {
  const source = useSaleDownload(auction, archivedSale);
  return (
    <SourceState source={source} title={auction.name} layout="screen">
      {children}
    </SourceState>
  );
}

export default function SaleScreen({ route }) {
  const myCalves = useSetting('myCalves');
  const auctions = useAuctions();
  const [selection, setSelection] = useState({ auctionId: route.params.auctionId });
  const [selectedClass, setSelectedClass] = useState(null);
  const [auction] = useSaleHistory([auctions.find(({ id }) => id === selection.auctionId) ?? auctions[0]]);
  const archive = useArchivedSales(auction);
  const listedSales = sortSales([...auction.sales, ...listMissingSales(archive.sales, auction.sales)]);
  const selectedSale = listedSales.find(({ id }) => id === selection.saleId) ?? auction.sales[0];

  function renderSale(sale) {
    const cattleClass = selectedClass ?? getInitialClass(sale, myCalves);
    return (
      <>
        <SegmentedControl
          label="Class"
          options={CLASS_OPTIONS}
          value={cattleClass}
          onChange={setSelectedClass}
        />
        <SaleResults
          key={sale.id}
          auction={auction}
          sale={sale}
          cattleClass={cattleClass}
          archivedSales={archive.sales}
        />
      </>
    );
  }

  function renderSelection() {
    if (!selectedSale) return <NoSaleState message="Pick an earlier date, or pull down to check again." />;
    if (selectedSale.buckets) return renderSale(selectedSale);
    return (
      <DownloadedSale auction={auction} archivedSale={selectedSale}>
        {renderSale}
      </DownloadedSale>
    );
  }

  return (
    <Screen sources={[auction.source]}>
      <SalePickers
        auctions={auctions}
        auction={auction}
        sales={listedSales}
        saleId={selectedSale?.id}
        archive={archive}
        onChange={setSelection}
      />
      {selectedSale && auction.source.status === 'unavailable' ? (
        <Notice
          tone="warning"
          message="Source unavailable"
          detail="Showing saved sales. A newer one may be missing."
        />
      ) : null}
      {selectedSale ? (
        renderSelection()
      ) : (
        <SourceState source={auction.source} title={auction.name} layout="screen">
          {renderSelection}
        </SourceState>
      )}
    </Screen>
  );
}
