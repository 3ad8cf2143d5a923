import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import DataTable from '../../../components/DataTable';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import SourceState from '../../../components/SourceState';
import { colors } from '../../../constants/theme';
import { isIndexFlagged } from '../../../domain/signals/rancherShare';
import { useMarketSignals } from '../../../hooks/useMarketSignals';
import { formatDateAs } from '../../../utils/formatDates';
import { formatNumber, formatPercent, formatUsd } from '../../../utils/formatNumbers';
import ShareChart from './ShareChart';
import ShareHeadline from './ShareHeadline';
import ShareLevelBadge from './ShareLevelBadge';
import { MISSING_VALUE } from './signalText';

const TABLE_MONTH_COUNT = 24;
const COLUMNS = [
  { title: 'Month', flex: 1.2 },
  { title: 'Share', isStrong: true },
  { title: 'Index' },
  { title: 'Level', flex: 2.1 },
];

function renderIndexCell(index) {
  if (index === null) return MISSING_VALUE;
  if (!isIndexFlagged(index)) return formatNumber(index, 1);
  return (
    <Row gap={2}>
      <Icon name="flag" size={12} color={colors.warning} />
      <AppText color={colors.warning} isTabular aria-label={`${formatNumber(index, 1)}, below average`}>
        {formatNumber(index, 1)}
      </AppText>
    </Row>
  );
}

function buildRow({ month, sharePct, index, level }) {
  return {
    key: month,
    cells: [
      formatDateAs(month, 'MMM ’yy'),
      formatPercent(sharePct, 1),
      renderIndexCell(index),
      <ShareLevelBadge key="level" level={level} />,
    ],
  };
}

function ShareDetails({ months }) {
  const latest = months.at(-1);
  const tableMonths = months.slice(-TABLE_MONTH_COUNT).reverse();
  const [retailPrice, farmPrice] = [latest.retailCents, latest.farmCents].map((cents) =>
    formatUsd(cents / 100),
  );
  return (
    <>
      <Card>
        <ShareHeadline
          caption={`Your share of the retail beef dollar · ${formatDateAs(latest.month, 'MMMM yyyy')}`}
          shareMonth={latest}
          variant="figureLarge"
        />
        <ShareChart months={months} />
      </Card>
      <Notice
        message={`Of the ${retailPrice} that shoppers paid for a pound of Choice beef, ${farmPrice} went to cattle producers.`}
      />
      <Card>
        <CardHeader title={`Latest ${tableMonths.length} months`} caption="USDA price spreads" />
        <DataTable columns={COLUMNS} rows={tableMonths.map(buildRow)} />
        <AppText variant="caption">
          Normal is above 41%, borderline 40–41%, warning below 40% and critical below 38%. An index of 100
          equals the average of the 60 months before; a flag marks a month below it.
        </AppText>
      </Card>
    </>
  );
}

export default function RancherShareScreen() {
  const { share } = useMarketSignals();
  return (
    <Screen sources={[share]}>
      <SourceState source={share} title="Rancher share" layout="screen">
        {({ months }) => <ShareDetails months={months} />}
      </SourceState>
    </Screen>
  );
}
