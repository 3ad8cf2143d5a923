import { FlatList, StyleSheet } from 'react-native';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import ListRow from '../../../../components/ListRow';
import ScreenFrame from '../../../../components/ScreenFrame';
import { spacing } from '../../../../constants/theme';
import { describeSexCounts } from '../../../../domain/herd/work/loads';
import { useLoads } from '../../../../hooks/herd/useLoads';
import { formatDate } from '../../../../utils/formatDates';
import { formatNumber } from '../../../../utils/formatNumbers';
import { joinDetails } from '../../../../utils/formatText';

export default function LoadListScreen({ navigation }) {
  const loads = useLoads();
  return (
    <ScreenFrame>
      <FlatList
        data={loads}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon="document-text"
            title="No loads yet"
            message="Each load that you ship is kept here with its load sheet."
          />
        }
        renderItem={({ item: { id, date, buyer, animals } }) => (
          <Card style={styles.card}>
            <ListRow
              icon="document-text"
              title={`${formatNumber(animals.length)} head · ${formatDate(date)}`}
              subtitle={joinDetails([buyer, describeSexCounts(animals)])}
              onPress={() => navigation.navigate('Load', { loadId: id })}
            />
          </Card>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  card: { paddingVertical: spacing.xs },
});
