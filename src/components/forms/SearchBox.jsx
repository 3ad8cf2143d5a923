import IconButton from '../IconButton';
import InputBox from './InputBox';

export default function SearchBox({ label, value, onChange, ...inputProps }) {
  return (
    <InputBox
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value ? <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} /> : null
      }
      {...inputProps}
    />
  );
}
