import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../constants/durations';
import { toDateString } from '../utils/dates';
import { useServices } from './useServices';

/** Re-evaluates `selectValue(time)` at the start of each minute and when the app returns to the foreground. */
function useClockValue(selectValue) {
  const { clock } = useServices();
  const [value, setValue] = useState(() => selectValue(clock.now()));

  useEffect(() => {
    let timer;
    function updateValue() {
      clearTimeout(timer);
      setValue(selectValue(clock.now()));
      timer = setTimeout(updateValue, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    updateValue();
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, selectValue]);

  return value;
}

const truncateToMinute = (time) => time - (time % MINUTE_MS);

/** Returns epoch milliseconds, truncated to the minute. */
export function useCurrentTime() {
  return useClockValue(truncateToMinute);
}

/** Returns the local date, which changes at midnight. */
export function useToday() {
  return useClockValue(toDateString);
}
