import ListRow from '../display/ListRow';
import Icon from '../Icon';

const ICONS = {
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/** A `ListRow` with the `radio` or `checkbox` role. */
const ChoiceRow = ({ isSelected, role = 'radio', ...props }) => (
  <ListRow
    role={role}
    aria-checked={isSelected}
    trailing={
      <Icon
        name={isSelected ? ICONS[role].checked : ICONS[role].unchecked}
        size={24}
        color={isSelected ? 'accentText' : 'textMuted'}
      />
    }
    {...props}
  />
);

export default ChoiceRow;
