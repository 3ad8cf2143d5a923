import { useState } from 'react';
import Button from '../../../../components/Button';
import ErrorNotice from '../../../../components/ErrorNotice';
import CheckRow from '../../../../components/forms/CheckRow';
import ListCard from '../../../../components/ListCard';
import { findSameDayTreatment, treatGroup } from '../../../../domain/herd/work/groupTreatment';
import { useCommit } from '../../../../hooks/herd/useCommit';
import { formatCount, formatNumber } from '../../../../utils/formatNumbers';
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

  const firstTimeEntries = selectedEntries.filter(
    ({ animal }) => !findSameDayTreatment(animal, products, date),
  );
  const repeatCount = selectedEntries.length - firstTimeEntries.length;
  const entries = shouldSkipRepeats ? firstTimeEntries : selectedEntries;
  const animals = entries.map(({ animal }) => animal);
  const bullCalves = entries.filter(({ animal, isCalf }) => isCalf && animal.sex === 'bull');

  function saveTreatments() {
    const animalIds = animals.map(({ id }) => id);
    const castratedIds = shouldCastrate ? bullCalves.map(({ animal }) => animal.id) : [];
    runCommit(treatGroup, { animalIds, products, date, castratedIds }, onSaved);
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
              title={`Leave out ${formatNumber(repeatCount)} already treated`}
              subtitle="They had one of these products on this date."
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
