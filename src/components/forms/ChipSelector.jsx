import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** A single choice among a few `options`, each `{ value, label }`. */
export default function ChipSelector({ label, options, value, onChange, isLarge, isScrolling }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrolling={isScrolling}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isLarge={isLarge}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
