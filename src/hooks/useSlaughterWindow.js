import { getSlaughterWindow } from '../domain/signals/slaughterWindow';
import { useToday } from './useClock';
import { useSettings } from './useSettings';

/** Returns `{ placementMonth, finishMonth }` for the saved placement month and days on feed. */
export function useSlaughterWindow() {
  const { settings } = useSettings();
  return getSlaughterWindow(settings, useToday());
}
