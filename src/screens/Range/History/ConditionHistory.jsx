import { useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CardHeader from '../../../components/CardHeader';
import Divider from '../../../components/Divider';
import EmptyState from '../../../components/EmptyState';
import Figure from '../../../components/Figure';
import HeroCard from '../../../components/HeroCard';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import SourceState from '../../../components/SourceState';
import { RANGE_METRICS } from '../../../constants/rangeMetrics';
import { colors, spacing } from '../../../constants/theme';
import { summarizeCondition } from '../../../domain/range/conditionSummaries';
import { getCounty } from '../../../domain/range/counties';
import { useToday } from '../../../hooks/useClock';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useRangeCondition } from '../../../hooks/useRangeConditions';

function ConditionHero({ condition, county }) {
  const { absence, figure, unit, meaning, detail, dateText } = summarizeCondition(condition, useToday());
  if (absence) {
    return (
      <EmptyState icon={RANGE_METRICS[condition.metric].icon} tone="water" title={absence} message={detail} />
    );
  }
  const variant = typeof condition.value === 'string' ? 'figure' : 'figureLarge';
  return (
    <HeroCard overline={`${county.name} County · ${dateText}`}>
      <Figure value={figure} unit={unit} variant={variant} color={colors.inverseText} />
      <AppText variant="title" color={colors.accent}>
        {meaning}
      </AppText>
      {detail ? <AppText color={colors.inverseText}>{detail}</AppText> : null}
    </HeroCard>
  );
}

function MethodCard({ metric }) {
  const openInBrowser = useOpenUrl();
  const { method, credit, url } = RANGE_METRICS[metric];
  return (
    <Card style={styles.methodCard}>
      <CardHeader title="How to read it" />
      <AppText color={colors.secondaryText}>{method}</AppText>
      <Divider />
      <ListRow
        role="link"
        title="Source"
        subtitle={credit}
        trailing={<Icon name="open-outline" color={colors.action} />}
        onPress={() => openInBrowser(url)}
      />
    </Card>
  );
}

/** The frame of a history screen. `children(condition)` renders the charts between the answer and its method. */
export default function ConditionHistory({ metric, children }) {
  const county = getCounty(useRoute().params.fips);
  const source = useRangeCondition(county.fips, metric);
  return (
    <Screen sources={[source]}>
      <SourceState source={source} title={RANGE_METRICS[metric].title} layout="screen">
        {(condition) => (
          <>
            <ConditionHero condition={condition} county={county} />
            {children(condition)}
            <MethodCard metric={metric} />
          </>
        )}
      </SourceState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  methodCard: { paddingBottom: spacing.sm },
});
