import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../utils/formatDates';
import Button from '../Button';
import IconButton from '../IconButton';
import Row from '../Row';
import Sheet from '../Sheet';
import PickerButton from './PickerButton';

/** Android's picker is a dialog with its own buttons. The iOS picker is a calendar view, shown in a sheet. */
function DatePickerDialog({ title, initialDate, minDate, maxDate, onPick, onClose }) {
  const { DatePicker } = useServices();
  const [date, setDate] = useState(initialDate);
  const pickerProps = { date, minDate, maxDate, onDismiss: onClose };

  if (Platform.OS === 'android') return <DatePicker {...pickerProps} onChange={onPick} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <DatePicker {...pickerProps} onChange={setDate} />
      <Button label="Use this date" onPress={() => onPick(date)} />
    </Sheet>
  );
}

/** Picks a `yyyy-MM-dd` date with the native picker. `isClearable` allows null. */
export default function DateInput({
  label,
  value,
  onChange,
  placeholder = 'Choose a date',
  isClearable,
  isInvalid,
  ...limits
}) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = value ? formatDate(value) : null;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handlePick(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Row gap={0}>
      <View style={styles.button}>
        <PickerButton
          label={label}
          icon="calendar-outline"
          text={value === today ? `Today, ${formatDate(value, today)}` : dateText}
          placeholder={placeholder}
          isInvalid={isInvalid}
          onPress={openPicker}
        />
      </View>
      {isClearable && value ? (
        <IconButton icon="close-circle" label={`Clear ${label}`} onPress={() => onChange(null)} />
      ) : null}
      {isOpen ? (
        <DatePickerDialog
          title={label}
          initialDate={value ?? today}
          onPick={handlePick}
          onClose={() => setIsOpen(false)}
          {...limits}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
