import { Switch } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import ListRow from './ListRow';

export default function SwitchRow({ title, subtitle, value, onChange, disabled }) {
  const { colors } = useTheme();

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessible
          aria-label={title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.secondaryText, true: colors.primary }}
          thumbColor={colors.onPrimary}
          activeThumbColor={colors.onPrimary}
        />
      }
    />
  );
}
