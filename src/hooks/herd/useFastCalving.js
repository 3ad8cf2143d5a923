import { useEffect, useMemo, useRef, useState } from 'react';
import { UserFacingError } from '../../domain/errors';
import { toCalvingValues } from '../../domain/herd/formValues';
import {
  addFastCalving,
  createFastCalvingSchema,
  findNearbyCalving,
  getDefaultCalfTag,
  isPossibleDam,
} from '../../domain/herd/work/fastCalving';
import { formatDate } from '../../utils/formatDates';
import { useToday } from '../useClock';
import { useForm } from '../useForm';
import { useServices } from '../useServices';
import { useTagLookup } from './useTagLookup';

const createBlankValues = (today) => ({ ...toCalvingValues({ date: today }), damTag: '' });

/** A calving form that finds the dam by her tag, and clears itself for the next one after each save. */
export function useFastCalving(herd) {
  const { herdStore, dialogs } = useServices();
  const today = useToday();
  const inputRef = useRef(null);
  const [receipt, setReceipt] = useState(null);
  const form = useForm({
    initialValues: createBlankValues(today),
    schema: useMemo(() => createFastCalvingSchema(today), [today]),
    onSave: saveCalving,
  });
  const { values, dirty, resetForm } = form.formik;
  const lookup = useTagLookup(herd, values.damTag, {
    isEligible: isPossibleDam,
    isExpected: ({ isCalf }) => !isCalf,
  });
  const dam = lookup.match?.animal ?? null;
  const nearbyCalving = dam && findNearbyCalving(herd, dam, values.date);
  const isTwin = nearbyCalving?.date === values.date;

  // The screen stays open through night checks, so an untouched form follows the date past midnight.
  useEffect(() => {
    if (!dirty && values.date !== today) resetForm({ values: createBlankValues(today) });
  }, [dirty, values.date, today, resetForm]);

  function confirmSecondCalving() {
    return dialogs.showConfirmDialog({
      title: `${dam.tag} already calved on ${formatDate(nearbyCalving.date, today)}`,
      message: 'That is too close for another calf. Check her tag, or give a twin the same date.',
      confirmLabel: 'Save anyway',
    });
  }

  async function saveCalving(fields) {
    if (!dam) throw new UserFacingError('No cow or heifer has this tag', { field: 'damTag' });
    if (nearbyCalving && !isTwin && !(await confirmSecondCalving())) {
      throw new UserFacingError('The calving was not recorded.');
    }
    return herdStore.commitChange((latestHerd, context) =>
      addFastCalving(latestHerd, { damId: dam.id, fields }, context),
    );
  }

  function startNextCalving(change) {
    setReceipt(change.receipt);
    resetForm({ values: createBlankValues(today) });
    inputRef.current?.focus();
  }

  return {
    form,
    today,
    inputRef,
    lookup,
    dam,
    nearbyCalving,
    isTwin,
    defaultCalfTag: dam ? getDefaultCalfTag(herd, dam, values) : '',
    receipt,
    startNextCalving,
    clearReceipt: () => setReceipt(null),
  };
}
