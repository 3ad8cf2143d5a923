import { colors } from '../../constants/theme';
import Icon from '../Icon';
import ListRow from '../ListRow';

/** A ListRow that is one large checkbox. */
export default function CheckRow({ isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={30}
          color={isChecked ? colors.action : colors.secondaryText}
        />
      }
      {...rowProps}
    />
  );
}
