import { ScrollView, StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import CardHeader from '../../components/CardHeader';
import DataTable from '../../components/DataTable';
import { countFractionDigits } from '../../domain/forecast/fractionDigits';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatNumber } from '../../utils/formatNumbers';

const MAX_FITTING_COLUMN_COUNT = 3;
const SCROLLING_COLUMN_WIDTH = 96;

/** The first column holds labels, so a number there, such as a year, gets no thousands separator. */
function formatCell(cell, columnIndex, fractionDigits) {
  if (cell === null) return '—';
  return typeof cell === 'number' && columnIndex > 0 ? formatNumber(cell, fractionDigits) : String(cell);
}

/** One of an issue's `dataTables`. A wide table scrolls sideways, unless large text has stacked its rows. */
export default function IssueDataTable({ table: { title, columns, rows } }) {
  const isScrolling = !useIsLargeText() && columns.length > MAX_FITTING_COLUMN_COUNT;
  const digitCounts = columns.map((_title, index) =>
    countFractionDigits(rows.map((row) => row[index]).filter(Number.isFinite)),
  );
  const content = (
    <DataTable
      columns={columns.map((columnTitle, index) => ({ title: columnTitle, isStrong: index === 0 }))}
      rows={rows.map((row, rowIndex) => ({
        key: rowIndex,
        cells: row.map((cell, index) => formatCell(cell, index, digitCounts[index])),
      }))}
    />
  );
  return (
    <Card>
      <CardHeader title={title} caption={isScrolling ? 'Swipe for more' : null} />
      {isScrolling ? (
        <ScrollView horizontal contentContainerStyle={styles.growing}>
          <View style={[styles.growing, { width: columns.length * SCROLLING_COLUMN_WIDTH }]}>{content}</View>
        </ScrollView>
      ) : (
        content
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
});
