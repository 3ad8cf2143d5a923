import { useState } from 'react';
import InputBox from '../../src/components/forms/InputBox';
import { isDateString } from '../../src/utils/dates';

/** Takes the date as `yyyy-MM-dd` text, since the native picker renders nothing in Jest or in a browser. */
export default function FakeDatePicker({ date, onChange }) {
  const [text, setText] = useState(date);

  function handleChangeText(nextText) {
    setText(nextText);
    if (isDateString(nextText)) onChange(nextText);
  }

  return <InputBox label="Date picker" value={text} onChangeText={handleChangeText} unit="yyyy-mm-dd" />;
}
