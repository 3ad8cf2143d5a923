import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChangeLabel from '../../components/ChangeLabel';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SourceState from '../../components/SourceState';
import { countFractionDigits } from '../../domain/forecast/fractionDigits';
import { useForecast } from '../../hooks/useForecast';
import { formatDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import IssueDataTable from './IssueDataTable';
import PriceRanges from './PriceRanges';

function IssueChanges({ changes }) {
  return (
    <ListCard title="Week over week">
      {changes.map(({ label, value, unit }, index) => (
        <ListRow
          key={index}
          title={label}
          accessory={
            <ChangeLabel
              change={value}
              fractionDigits={countFractionDigits([value])}
              suffix={value === 0 ? null : unit}
            />
          }
        />
      ))}
    </ListCard>
  );
}

function IssueContent({ issue }) {
  const { weekOf, summary, ranges, changes, dataTables, omittedTableCount } = issue;
  return (
    <>
      <Card>
        <AppText variant="overline">Executive summary</AppText>
        <AppText variant="heading" role="heading" aria-level={2}>
          Week of {formatDate(weekOf)}
        </AppText>
        <AppText selectable>{summary}</AppText>
      </Card>
      {ranges.length > 0 ? <PriceRanges ranges={ranges} /> : null}
      {changes.length > 0 ? <IssueChanges changes={changes} /> : null}
      {dataTables.map((table, index) => (
        <IssueDataTable key={index} table={table} />
      ))}
      {omittedTableCount > 0 ? (
        <Notice
          message={`Rimrock cannot show ${formatCount(omittedTableCount, 'data table')} of this issue.`}
        />
      ) : null}
    </>
  );
}

export default function ForecastIssueScreen({ route, navigation }) {
  const source = useForecast();

  function renderIssue({ issues }) {
    const issue = issues.find(({ id }) => id === route.params.issueId);
    if (issue) return <IssueContent issue={issue} />;
    return (
      <EmptyState icon="newspaper" tone="neutral" title="This issue is no longer published">
        <Button label="See all issues" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen sources={[source]}>
      <SourceState source={source} title="Weekly forecast" layout="screen">
        {renderIssue}
      </SourceState>
    </Screen>
  );
}
