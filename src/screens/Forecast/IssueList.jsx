import { useNavigation } from '@react-navigation/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import { colors, spacing } from '../../constants/theme';
import { getSummaryExcerpt } from '../../domain/forecast/forecastIssue';
import { useToday } from '../../hooks/useClock';
import { formatDate } from '../../utils/formatDates';

/** The newest of `issues` as a card, and the earlier ones as rows. */
export default function IssueList({ issues }) {
  const navigation = useNavigation();
  const today = useToday();
  if (issues.length === 0) {
    return (
      <Notice
        icon="newspaper"
        message="No forecast issue has been published yet. Pull down to check again."
      />
    );
  }

  const [latestIssue, ...earlierIssues] = issues;
  const formatTitle = (issue) => `Week of ${formatDate(issue.weekOf, today)}`;
  const openIssue = (issue) => navigation.navigate('ForecastIssue', { issueId: issue.id });
  return (
    <>
      <Card onPress={() => openIssue(latestIssue)}>
        <CardHeader title={formatTitle(latestIssue)}>
          <Badge label="Latest forecast" />
        </CardHeader>
        <AppText>{getSummaryExcerpt(latestIssue.summary, 180)}</AppText>
        <Row gap={spacing.xs}>
          <AppText variant="bodyStrong" color={colors.action}>
            Read the issue
          </AppText>
          <Icon name="chevron-forward" size={18} color={colors.action} />
        </Row>
      </Card>
      {earlierIssues.length > 0 ? (
        <ListCard title="Earlier issues">
          {earlierIssues.map((issue) => (
            <ListRow
              key={issue.id}
              title={formatTitle(issue)}
              subtitle={getSummaryExcerpt(issue.summary, 70)}
              onPress={() => openIssue(issue)}
            />
          ))}
        </ListCard>
      ) : null}
    </>
  );
}
