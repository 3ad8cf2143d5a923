import { useState } from 'react';
import Button from '../../../../components/Button';
import ErrorNotice from '../../../../components/ErrorNotice';
import CheckRow from '../../../../components/forms/CheckRow';
import ListCard from '../../../../components/ListCard';
import { hasHadProduct, treatGroup } from '../../../../domain/herd/work/groupTreatment';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { formatCount } from '../../../../utils/formatNumbers';
import HeadCountCard from '../HeadCountCard';
import StepFrame from '../StepFrame';
import ProductSummary from './ProductSummary';

/** Shows what will be recorded for the `selectedEntries`, and commits it. `onSaved` receives the change. */
export default function TreatmentReviewStep({
  selectedEntries,
  products,
  date,
  today,
  onSaved,
  ...frameProps
}) {
  const { runCommit, isPending, errorMessage } = useCommit();
  const [shouldCastrate, setShouldCastrate] = useState(false);
  const [shouldSkipRepeats, setShouldSkipRepeats] = useState(true);

  const countRepeats = ({ animal }) =>
    products.filter((product) => hasHadProduct(animal, product, date)).length;
  const repeatCount = selectedEntries.filter((entry) => countRepeats(entry) > 0).length;
  const entries = selectedEntries.filter(
    (entry) => !shouldSkipRepeats || countRepeats(entry) < products.length,
  );
  const animals = entries.map(({ animal }) => animal);
  const bullCalves = entries.filter(({ animal, isCalf }) => isCalf && animal.sex === 'bull');

  function saveTreatments() {
    const animalIds = animals.map(({ id }) => id);
    const castratedIds = shouldCastrate ? bullCalves.map(({ animal }) => animal.id) : [];
    const input = { animalIds, products, date, castratedIds, isRepeatConfirmed: !shouldSkipRepeats };
    runCommit(treatGroup, input, onSaved);
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={`Treat ${formatCount(animals.length, 'animal')}`}
        isBusy={isPending}
        disabled={animals.length === 0}
        onPress={saveTreatments}
      />
    </>
  );
  return (
    <StepFrame {...frameProps} footer={footer}>
      <HeadCountCard overline="To treat" animals={animals} />
      {repeatCount + bullCalves.length > 0 ? (
        <ListCard>
          {repeatCount > 0 ? (
            <CheckRow
              icon="alert-circle"
              tone="warning"
              title={`Skip repeats for ${formatCount(repeatCount, 'animal')}`}
              subtitle="Each gets only the products it has not had on this date."
              isChecked={shouldSkipRepeats}
              onChange={setShouldSkipRepeats}
            />
          ) : null}
          {bullCalves.length > 0 ? (
            <CheckRow
              icon="cut"
              title="Bull calves become steers"
              subtitle={`${formatCount(bullCalves.length, 'bull')} under a year old`}
              isChecked={shouldCastrate}
              onChange={setShouldCastrate}
            />
          ) : null}
        </ListCard>
      ) : null}
      <ProductSummary products={products} date={date} today={today} />
    </StepFrame>
  );
}
