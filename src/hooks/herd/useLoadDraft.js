import { useMemo, useState } from 'react';
import { checkLoad } from '../../domain/herd/work/loads';
import { useAnimalSelection } from './useAnimalSelection';
import { useIdSet } from './useIdSet';

/** A load that is being put together. */
export function useLoadDraft(herd) {
  const selection = useAnimalSelection(herd);
  const { selectedAnimals, setSelected } = selection;
  const { today } = selection.search;
  const [chosenDate, setChosenDate] = useState(null);
  const [buyer, setBuyer] = useState('');
  const [confirmedIds, setConfirmed] = useIdSet();
  const date = chosenDate ?? today;

  function setDate(nextDate) {
    // A confirmation holds only for the date on which it was given.
    if (nextDate !== date) setConfirmed([...herd.values()], false);
    setChosenDate(nextDate);
  }

  function removeAnimals(animals) {
    setSelected(animals, false);
    setConfirmed(animals, false);
  }

  /** Returns the input of `shipLoad`. */
  function buildInput() {
    const animalIds = selectedAnimals.map(({ id }) => id);
    return { animalIds, date, buyer: buyer.trim(), confirmedIds: [...confirmedIds] };
  }

  return {
    selection,
    today,
    date,
    buyer,
    confirmedIds,
    setDate,
    setBuyer,
    setConfirmed,
    removeAnimals,
    buildInput,
  };
}

/** The withdrawal check of a draft. `undecidedAnimals` are in withdrawal and not yet confirmed. */
export function useLoadCheck({ selection: { selectedAnimals }, date, confirmedIds }) {
  const entries = useMemo(() => checkLoad(selectedAnimals, date), [selectedAnimals, date]);
  const warnedAnimals = entries.filter(({ withdrawal }) => withdrawal).map(({ animal }) => animal);
  const undecidedAnimals = warnedAnimals.filter(({ id }) => !confirmedIds.has(id));
  return { entries, undecidedAnimals, confirmedCount: warnedAnimals.length - undecidedAnimals.length };
}
