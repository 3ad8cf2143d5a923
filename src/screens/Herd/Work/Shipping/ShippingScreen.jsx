import { useNavigation } from '@react-navigation/native';
import HeaderAction from '../../../../components/HeaderAction';
import { useLoadDraft } from '../../../../hooks/herd/useLoadDraft';
import { useSteps } from '../../../../hooks/herd/useSteps';
import HerdGate from '../../HerdGate';
import AnimalPickerStep from '../AnimalPickerStep';
import LoadReviewStep from './LoadReviewStep';

const STEP_LABELS = ['Animals', 'Check', 'Load sheet'];

function Shipping({ herd }) {
  const { navigate } = useNavigation();
  const draft = useLoadDraft(herd);
  const { stepIndex, goToNextStep, replaceFlow } = useSteps({
    isDirty: draft.selection.selectedAnimals.length > 0,
    discardTitle: 'Discard this load?',
  });
  const frameProps = { labels: STEP_LABELS, stepIndex };

  if (stepIndex > 0) {
    return (
      <LoadReviewStep
        {...frameProps}
        draft={draft}
        onShipped={({ loadId }) => replaceFlow('Load', { loadId })}
      />
    );
  }
  return (
    <>
      <HeaderAction label="Past loads" onPress={() => navigate('LoadList')} />
      <AnimalPickerStep {...frameProps} selection={draft.selection} onNext={goToNextStep} />
    </>
  );
}

export default function ShippingScreen() {
  return <HerdGate>{(herd) => <Shipping herd={herd} />}</HerdGate>;
}
