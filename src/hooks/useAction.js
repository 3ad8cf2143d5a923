import { useRef, useState } from 'react';
import { getErrorMessage } from '../domain/errors';

/**
 * Tracks one asynchronous user action. `runAction(task)` ignores calls while a task is pending, so a double
 * tap acts once, and resolves to whether `task` ran and succeeded.
 */
export function useAction(fallbackMessage) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runAction(task) {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await task();
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(error, fallbackMessage));
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage };
}
