import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { spacing } from '../../constants/theme';

/** Stands in for a forecast that cannot be shown, with the reason and the next action as `children`. */
export default function StatusCard({ icon, tone = 'neutral', title, message, children }) {
  return (
    <Card gap={spacing.xs} style={styles.card}>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
      {children ? <View style={styles.action}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  action: { paddingBottom: spacing.sm },
});
