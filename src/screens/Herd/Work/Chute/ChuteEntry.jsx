import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import ErrorNotice from '../../../../components/ErrorNotice';
import Notice from '../../../../components/Notice';
import Row from '../../../../components/Row';
import Screen from '../../../../components/Screen';
import { colors, radii, spacing } from '../../../../constants/theme';
import { countChuteAnimals } from '../../../../domain/herd/work/chuteSession';
import { useChuteEntry } from '../../../../hooks/herd/useChuteEntry';
import { formatDate } from '../../../../utils/formatDates';
import { formatNumber } from '../../../../utils/formatNumbers';
import TagInput from '../TagInput';
import ProductSummary from '../Treatment/ProductSummary';
import ChuteCandidate from './ChuteCandidate';
import ChuteHistory from './ChuteHistory';

/** Returns the props of the main button. For a repeat it skips, so that a habitual tap records nothing. */
function getMainAction({ match, isRepeat, newAnimal, newSex, treatAnimal, clearEntry }) {
  if (isRepeat) return { label: 'Skip', onPress: clearEntry };
  if (match) return { label: `Confirm ${match.animal.tag}`, onPress: () => treatAnimal() };
  if (newAnimal && newSex) return { label: `Add and confirm ${newAnimal.tag}`, onPress: () => treatAnimal() };
  return { label: 'Confirm', disabled: true };
}

/** The running count. It names the treatment date when that is not today. */
function HeadCounter({ session, today }) {
  const count = formatNumber(countChuteAnimals(session));
  return (
    <View accessible aria-label={`${count} head done`} aria-live="polite" style={styles.counter}>
      <AppText variant="figure" color={colors.inverseText} maxFontSizeMultiplier={1}>
        {count}
      </AppText>
      <AppText variant="overline" color={colors.accent} maxFontSizeMultiplier={1.3}>
        {session.date === today ? 'head' : formatDate(session.date, today)}
      </AppText>
    </View>
  );
}

/** Tag entry. The input is fixed at the top and Confirm above the keyboard, with the animal between them. */
export default function ChuteEntry({ herd, session, today }) {
  const { inputRef, ...entry } = useChuteEntry(herd, session);
  const mainAction = getMainAction(entry);

  const header = (
    <Row align="stretch">
      <View style={styles.fill}>
        <TagInput
          ref={inputRef}
          label="Tag"
          placeholder="Tag"
          value={entry.text}
          onChangeText={entry.setText}
          onSubmitEditing={entry.repeatWarning ? undefined : mainAction.onPress}
        />
      </View>
      <HeadCounter session={session} today={today} />
    </Row>
  );
  const footer = (
    <>
      <ErrorNotice message={entry.errorMessage} />
      <Row align="stretch">
        {entry.repeatWarning ? (
          <Button
            label={entry.isRepeat ? 'Treat again' : 'Give all'}
            variant="dangerOutline"
            isLarge
            onPress={() => entry.treatAnimal({ isRepeatConfirmed: true })}
          />
        ) : null}
        <Button {...mainAction} isLarge isBusy={entry.isPending} style={styles.fill} />
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollResetKey={entry.text}>
      {entry.text.trim() ? (
        <ChuteCandidate entry={entry} today={today} />
      ) : (
        <>
          {entry.undoneTag ? (
            <Notice tone="water" icon="arrow-undo" message={`${entry.undoneTag} undone`} />
          ) : null}
          <ChuteHistory herd={herd} session={session} today={today} onUndo={entry.undoAnimal} />
          <ProductSummary products={session.products} date={session.date} today={today} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  counter: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.hero,
  },
});
