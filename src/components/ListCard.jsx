import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import Card from './Card';
import CardHeader from './CardHeader';
import Divider from './Divider';

/** A card of rows with dividers between them, under an optional header. */
export default function ListCard({ title, caption, children }) {
  return (
    <Card gap={0} style={styles.card}>
      {title ? (
        <View style={styles.header}>
          <CardHeader title={title} caption={caption} />
        </View>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {title || index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  header: { paddingVertical: spacing.md },
});
