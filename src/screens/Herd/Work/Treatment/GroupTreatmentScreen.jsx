import { useMemo, useState } from 'react';
import { selectTreatableHerd } from '../../../../domain/herd/work/groupTreatment';
import { useAnimalSelection } from '../../../../hooks/herd/useAnimalSelection';
import { useSteps } from '../../../../hooks/herd/useSteps';
import { useToday } from '../../../../hooks/useClock';
import HerdGate from '../../HerdGate';
import AnimalPickerStep from '../AnimalPickerStep';
import ChuteSetupStep from '../Chute/ChuteSetupStep';
import ProductsStep from './ProductsStep';
import TreatmentResult from './TreatmentResult';
import TreatmentReviewStep from './TreatmentReviewStep';

const STEP_LABELS = { list: ['Products', 'Animals', 'Review'], chute: ['Products', 'Set up', 'Chute'] };

function GroupTreatment({ herd, products }) {
  const today = useToday();
  const [chosenDate, setDate] = useState(null);
  const date = chosenDate ?? today;
  const [mode, setMode] = useState('list');
  const [result, setResult] = useState(null);
  const selection = useAnimalSelection(useMemo(() => selectTreatableHerd(herd, date), [herd, date]));
  const { stepIndex, goToNextStep, replaceFlow } = useSteps({
    isDirty: products.length > 0,
    isFinished: result !== null,
    discardTitle: 'Discard this treatment?',
  });
  const frameProps = { labels: STEP_LABELS[mode], stepIndex };
  const treatment = { products, date, today };

  function chooseMode(nextMode) {
    setMode(nextMode);
    goToNextStep();
  }

  if (result) return <TreatmentResult {...treatment} {...result} onUndone={() => setResult(null)} />;
  if (stepIndex === 0) {
    return (
      <ProductsStep {...frameProps} {...treatment} herd={herd} onChangeDate={setDate} onNext={chooseMode} />
    );
  }
  if (mode === 'chute')
    return <ChuteSetupStep {...frameProps} {...treatment} onStarted={() => replaceFlow('Chute')} />;
  if (stepIndex === 1)
    return <AnimalPickerStep {...frameProps} selection={selection} onNext={goToNextStep} />;
  return (
    <TreatmentReviewStep
      {...frameProps}
      {...treatment}
      selectedEntries={selection.selectedEntries}
      onSaved={({ receipts }) => setResult({ receipts, date })}
    />
  );
}

/** The chosen `products` are a route param, so that the product form can return them. */
export default function GroupTreatmentScreen({ route }) {
  const products = route.params?.products ?? [];
  return <HerdGate>{(herd) => <GroupTreatment herd={herd} products={products} />}</HerdGate>;
}
