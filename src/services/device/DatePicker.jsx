import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { toDateString, toTime } from '../../utils/dates';

const toOptionalDate = (date) => (date ? new Date(toTime(date)) : undefined);

function buildPickerOptions({ date, minDate, maxDate, onChange }) {
  return {
    mode: 'date',
    value: toOptionalDate(date),
    minimumDate: toOptionalDate(minDate),
    maximumDate: toOptionalDate(maxDate),
    onValueChange: (_event, value) => onChange(toDateString(value)),
  };
}

/** Opens the dialog once. The library's component form reopens it, and resets its date, on each render. */
function AndroidDatePicker(props) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...buildPickerOptions(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosDatePicker(props) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display="inline"
      themeVariant="light"
      accentColor={colors.action}
      style={styles.calendar}
    />
  );
}

/** The native date picker, with all dates as `yyyy-MM-dd`. */
export default function DatePicker(props) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
