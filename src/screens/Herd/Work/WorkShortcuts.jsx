import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import { colors, radii, spacing, touchTargets } from '../../../constants/theme';
import { countChuteAnimals } from '../../../domain/herd/work/chuteSession';
import { useHerd } from '../../../hooks/herd/useHerd';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/formatDates';
import { formatNumber } from '../../../utils/formatNumbers';

const SHORTCUTS = [
  { label: 'Calving', icon: 'heart', routeName: 'FastCalving' },
  { label: 'Treat group', icon: 'medkit', routeName: 'GroupTreatment' },
  { label: 'Ship', icon: 'exit', routeName: 'Shipping' },
];

/** The entries to calving, group treatment and shipping, and to a chute session that is still open. */
export default function WorkShortcuts() {
  const { navigate } = useNavigation();
  const { chuteSession } = useHerd().metadata;
  const today = useToday();
  return (
    <>
      <Row isWrapping style={styles.row}>
        {SHORTCUTS.map(({ label, icon, routeName }) => (
          <Card key={label} gap={0} onPress={() => navigate(routeName)} style={styles.shortcut}>
            <Icon name={icon} size={20} color={colors.action} />
            <AppText variant="label">{label}</AppText>
          </Card>
        ))}
      </Row>
      {chuteSession ? (
        <Notice
          tone="action"
          icon="play-circle"
          message="Resume the chute"
          detail={`${formatNumber(countChuteAnimals(chuteSession))} head done · ${formatDate(chuteSession.date, today)}`}
          onPress={() => navigate('Chute')}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  shortcut: {
    minHeight: touchTargets.large,
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
  },
});
