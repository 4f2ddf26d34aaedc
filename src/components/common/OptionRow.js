import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A ListRow that is one choice. `role` is radio or checkbox. */
export default function OptionRow({ role = 'radio', isSelected, ...rowProps }) {
  const icon = ICONS[role][isSelected ? 'selected' : 'unselected'];

  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={24} color={isSelected ? 'blue' : 'secondaryText'} />}
      {...rowProps}
    />
  );
}
