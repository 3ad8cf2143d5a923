import { max } from 'd3-array';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import ChangeLabel from '../../../components/ChangeLabel';
import DataTable from '../../../components/DataTable';
import { COMMODITIES } from '../../../domain/signals/commodities';
import { useToday } from '../../../hooks/useClock';
import { formatDate, formatDateAs } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';
import { formatChangeSince, MISSING_VALUE } from './signalText';

const COLUMNS = [
  { title: 'Month' },
  { title: 'Price', isStrong: true },
  { title: 'Change', flex: 1.15 },
  { title: 'Date', flex: 0.9, isMuted: true },
];

function renderMonthCell(month, isHighlighted) {
  const text = formatDateAs(month, 'MMM ’yy');
  return isHighlighted ? <AppText variant="title">{text}</AppText> : text;
}

/** The caption names the date that most changes are measured from. A row with an older one names its own. */
export default function FuturesTable({ quotes, highlightedQuote }) {
  const today = useToday();
  const { unit, fractionDigits, sourceLabel } = COMMODITIES[quotes[0].commodity];
  const changeSince = max(quotes, (quote) => quote.changeSince);

  function renderChangeCell(quote) {
    if (quote.change === null) return MISSING_VALUE;
    const suffix = quote.changeSince === changeSince ? null : formatChangeSince(quote, today);
    return (
      <ChangeLabel change={quote.change} fractionDigits={fractionDigits} suffix={suffix} align="right" />
    );
  }

  const rows = quotes.map((quote) => ({
    key: quote.contractMonth,
    isHighlighted: quote === highlightedQuote,
    cells: [
      renderMonthCell(quote.contractMonth, quote === highlightedQuote),
      formatNumber(quote.last, fractionDigits),
      renderChangeCell(quote),
      formatDate(quote.quoteTime, today),
    ],
  }));

  return (
    <Card>
      <CardHeader title={sourceLabel} caption={unit} />
      <DataTable columns={COLUMNS} rows={rows} />
      <AppText variant="caption">
        {changeSince
          ? `Changes are against ${formatDate(changeSince, today)}, the previous prices saved on this phone.`
          : 'Changes appear once this phone has saved a second day of prices.'}
      </AppText>
    </Card>
  );
}
