import { useRef, useState } from 'react';
import { isActive } from '../../domain/herd/records';
import {
  addAndTreatInChute,
  checkRepeat,
  isExpectedInChute,
  suggestNewAnimal,
  treatInChute,
  undoInChute,
} from '../../domain/herd/work/chuteSession';
import { useServices } from '../useServices';
import { useCommit } from './useCommit';
import { useTagLookup } from './useTagLookup';

// `isChosen` marks a tag picked from the suggestions, and `newSex` the sex of an animal that is to be added.
const BLANK_ENTRY = { text: '', isChosen: false, newSex: null, shouldCastrate: null, undoneTag: null };

function buildUndoDialog(tag = 'this animal') {
  return {
    title: `Undo ${tag}?`,
    message: 'What was recorded on its last pass through the chute will be removed.',
    confirmLabel: `Undo ${tag}`,
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
}

/** The animal that is being entered in the chute `session`, and the actions on it. */
export function useChuteEntry(herd, session) {
  const [entry, setEntry] = useState(BLANK_ENTRY);
  const { dialogs } = useServices();
  const inputRef = useRef(null);
  const { runCommit, isPending, errorMessage } = useCommit();
  const lookup = useTagLookup(herd, entry.text, {
    isEligible: isActive,
    isExpected: (candidate) => entry.isChosen || isExpectedInChute(session, candidate),
  });
  const animal = lookup.match?.animal;
  const newAnimal = suggestNewAnimal(herd, { session, text: entry.text, lookup });
  const repeat = animal && checkRepeat(session, animal);
  const canCastrate = session.shouldCastrate && (animal?.sex ?? entry.newSex) === 'bull';
  const shouldCastrate = canCastrate && (entry.shouldCastrate ?? (!animal || lookup.match.isCalf));

  function clearEntry() {
    // A tag typed while the previous one was being saved is kept.
    setEntry((current) => (current === entry ? BLANK_ENTRY : current));
    inputRef.current?.focus();
  }

  function treatAnimal({ isRepeatConfirmed = false } = {}) {
    if (animal) {
      return runCommit(treatInChute, { animalId: animal.id, shouldCastrate, isRepeatConfirmed }, clearEntry);
    }
    const input = { tag: newAnimal.tag, sex: entry.newSex, damId: newAnimal.dam?.id, shouldCastrate };
    return runCommit(addAndTreatInChute, input, clearEntry);
  }

  // The rows move up after an undo, so without the dialog a double tap would undo the next animal too.
  async function undoAnimal(animalId) {
    const undoneTag = herd.get(animalId)?.tag;
    if (!(await dialogs.showConfirmDialog(buildUndoDialog(undoneTag)))) return;
    await runCommit(undoInChute, animalId, () => setEntry((current) => ({ ...current, undoneTag })));
  }

  return {
    ...lookup,
    text: entry.text,
    newAnimal,
    newSex: entry.newSex,
    undoneTag: entry.undoneTag,
    isRepeat: repeat?.isRepeat ?? false,
    repeatWarning: repeat?.warning ?? null,
    canCastrate,
    shouldCastrate,
    inputRef,
    isPending,
    errorMessage,
    setText: (text) => setEntry({ ...BLANK_ENTRY, text }),
    chooseTag: (text) => setEntry({ ...BLANK_ENTRY, text, isChosen: true }),
    setOptions: (options) => setEntry({ ...entry, ...options }),
    clearEntry,
    treatAnimal,
    undoAnimal,
  };
}
