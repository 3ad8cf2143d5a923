import { useNavigation } from '@react-navigation/native';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import HeaderAction from '../../../../components/HeaderAction';
import Screen from '../../../../components/Screen';
import { getErrorMessage } from '../../../../domain/errors';
import {
  countChuteAnimals,
  finishChuteSession,
  isChuteDateStale,
} from '../../../../domain/herd/work/chuteSession';
import { useHerd } from '../../../../hooks/herd/useHerd';
import { useToday } from '../../../../hooks/useClock';
import { useServices } from '../../../../hooks/useServices';
import { formatCount } from '../../../../utils/formatNumbers';
import HerdGate from '../../HerdGate';
import ChuteDatePrompt from './ChuteDatePrompt';
import ChuteEntry from './ChuteEntry';

function OpenSession({ herd, session }) {
  const { dialogs, herdStore } = useServices();
  const today = useToday();

  async function confirmAndFinish() {
    const isConfirmed = await dialogs.showConfirmDialog({
      title: 'Finish this chute session?',
      message: `${formatCount(countChuteAnimals(session), 'animal is', 'animals are')} saved. For a break, just go back: the session stays open.`,
      confirmLabel: 'Finish session',
      cancelLabel: 'Keep going',
    });
    if (!isConfirmed) return;
    try {
      await herdStore.commitChange(finishChuteSession);
    } catch (error) {
      dialogs.showMessageDialog({ title: 'Not finished', message: getErrorMessage(error) });
    }
  }

  return (
    <>
      <HeaderAction label="Finish" onPress={confirmAndFinish} />
      {isChuteDateStale(session, today) ? (
        <ChuteDatePrompt session={session} today={today} />
      ) : (
        <ChuteEntry herd={herd} session={session} today={today} />
      )}
    </>
  );
}

function FinishedSession() {
  const { goBack } = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="checkmark-done"
        title="Chute session finished"
        message="Each treatment is in its animal’s history."
      >
        <Button label="Back to the herd" isLarge onPress={() => goBack()} />
      </EmptyState>
    </Screen>
  );
}

export default function ChuteScreen() {
  const { chuteSession } = useHerd().metadata;
  return (
    <HerdGate>
      {(herd) => (chuteSession ? <OpenSession herd={herd} session={chuteSession} /> : <FinishedSession />)}
    </HerdGate>
  );
}
