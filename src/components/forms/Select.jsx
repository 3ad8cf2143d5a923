import { useState } from 'react';
import PickerButton from './PickerButton';
import SelectSheet from './SelectSheet';

/** A PickerButton that opens a SelectSheet. An option's `shortLabel` replaces its label on the button. */
export default function Select({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose',
  icon,
  isInvalid,
  ...sheetProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function handleSelect(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={selectedOption?.shortLabel ?? selectedOption?.label}
        placeholder={placeholder}
        icon={icon}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
          {...sheetProps}
        />
      ) : null}
    </>
  );
}
