import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useServices } from '../useServices';

/**
 * The position in a flow of steps on one screen. Back returns to the previous step, and from the first it
 * asks with `discardTitle` while `isDirty`. With `isFinished` it leaves at once.
 */
export function useSteps({ isDirty, isFinished, discardTitle }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const isLeavingRef = useRef(false);

  function confirmDiscard() {
    return dialogs.showConfirmDialog({
      title: discardTitle,
      message: 'Nothing has been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
  }

  usePreventRemove(!isFinished && (isDirty || stepIndex > 0), async ({ data }) => {
    if (stepIndex > 0 && !isLeavingRef.current) setStepIndex(stepIndex - 1);
    else if (isLeavingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  /** Replaces the flow with the route `name`, without the discard prompt. */
  function replaceFlow(name, params) {
    isLeavingRef.current = true;
    navigation.replace(name, params);
  }

  return { stepIndex, goToNextStep: () => setStepIndex(stepIndex + 1), replaceFlow };
}
