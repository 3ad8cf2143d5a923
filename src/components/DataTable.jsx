import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import AppText from './AppText';
import Divider from './Divider';
import Row from './Row';
import Touchable from './Touchable';

function CellContent({ content, column, align }) {
  if (typeof content !== 'string') return content;
  return (
    <AppText
      variant={column.isStrong ? 'bodyStrong' : 'body'}
      color={column.isMuted ? colors.secondaryText : colors.text}
      align={align}
      isTabular
      style={styles.cellText}
    >
      {content}
    </AppText>
  );
}

function getCellStyle(column, index) {
  return { flex: column.flex ?? 1, minWidth: 0, alignItems: index === 0 ? 'flex-start' : 'flex-end' };
}

function TableCells({ columns, cells, isStacked }) {
  return columns.map((column, index) =>
    isStacked ? (
      <Row key={index} isSpread isWrapping>
        <AppText variant="caption">{column.title}</AppText>
        <CellContent content={cells[index]} column={column} />
      </Row>
    ) : (
      <View key={index} style={getCellStyle(column, index)}>
        <CellContent content={cells[index]} column={column} align={index === 0 ? 'left' : 'right'} />
      </View>
    ),
  );
}

/**
 * A table for use inside a Card. With large text each row becomes a stack of labelled values.
 * `columns` are `{ title, flex, isStrong, isMuted }`; all but the first align right.
 * `rows` are `{ key, cells, isHighlighted, onPress, isExpanded, detail }`; a cell is a string or an element.
 */
export default function DataTable({ columns, rows }) {
  const isStacked = useIsLargeText();
  return (
    <View>
      {isStacked ? null : (
        <Row gap={spacing.xs} align="flex-end" style={styles.header}>
          {columns.map((column, index) => (
            <View key={index} style={getCellStyle(column, index)}>
              <AppText variant="overline" align={index === 0 ? 'left' : 'right'}>
                {column.title}
              </AppText>
            </View>
          ))}
        </Row>
      )}
      {rows.map(({ key, cells, isHighlighted, onPress, isExpanded, detail }) => {
        const Container = onPress ? Touchable : View;
        return (
          <View key={key}>
            <Divider />
            <Container
              accessible
              aria-selected={isHighlighted}
              aria-expanded={isExpanded}
              onPress={onPress}
              style={[styles.row, !isStacked && styles.horizontal, isHighlighted && styles.highlighted]}
            >
              <TableCells columns={columns} cells={cells} isStacked={isStacked} />
            </Container>
            {isExpanded ? detail : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  row: {
    minHeight: touchTargets.regular,
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  highlighted: { backgroundColor: colors.accentTint },
  cellText: { letterSpacing: -0.3 },
});
