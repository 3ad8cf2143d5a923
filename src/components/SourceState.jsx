import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import IconCircle from './IconCircle';
import Row from './Row';
import SkeletonCard from './SkeletonCard';

const FAILURES = {
  offline: {
    icon: 'cloud-offline',
    tone: 'neutral',
    heading: 'Nothing saved yet',
    explanation: 'Connect once and Rimrock keeps this on your phone for when there is no signal.',
  },
  unavailable: {
    icon: 'alert-circle',
    tone: 'warning',
    heading: 'Source unavailable',
    explanation: 'The source sent something Rimrock could not read. Anything already saved is safe.',
  },
};

function FailureCard({ title, failure, isTile, footer, children }) {
  const isStacked = useIsLargeText() || isTile;
  return (
    <Card isTile={isTile}>
      <Row gap={spacing.md} isWrapping>
        {isStacked ? null : <IconCircle name={failure.icon} tone={failure.tone} />}
        <View style={isStacked ? styles.stackedText : styles.inlineText}>
          <AppText variant={isTile ? 'label' : 'title'}>{title}</AppText>
          <AppText variant="caption" color={tones[failure.tone].color}>
            {failure.heading}
          </AppText>
        </View>
        {children}
      </Row>
      {footer}
    </Card>
  );
}

/**
 * Renders `children(data)` for a source from `useRemoteData`, or its loading, empty or unavailable state.
 * `layout` is the space that it fills: 'card', 'tile' (half width) or 'screen'. `failureFooter` ends
 * the failure card.
 */
export default function SourceState({ source, title, layout = 'card', failureFooter, children }) {
  const { data, status, isFetching, refresh } = source;
  if (data !== null && status !== 'unavailable') return children(data);

  const isTile = layout === 'tile';
  if (status === 'loading')
    return <SkeletonCard title={title} isTile={isTile} hasChart={layout === 'screen'} />;

  const failure = FAILURES[status];
  const retryButton = (
    <Button
      label="Retry"
      aria-label={`Retry ${title}`}
      variant="outline"
      isBusy={isFetching}
      onPress={refresh}
    />
  );
  if (layout === 'screen') {
    return (
      <EmptyState
        icon={failure.icon}
        tone={failure.tone}
        title={failure.heading}
        message={failure.explanation}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <FailureCard title={title} failure={failure} isTile={isTile} footer={failureFooter}>
      {retryButton}
    </FailureCard>
  );
}

const styles = StyleSheet.create({
  inlineText: { flexGrow: 1, flexBasis: 120 },
  stackedText: { width: '100%', marginBottom: spacing.xs },
});
