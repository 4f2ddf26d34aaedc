import { StyleSheet } from 'react-native';

import { sizes } from '../../theme/layout';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** Ticks or reopens `item`. `children` follow the box and are part of the control. */
export default function PunchCheckbox({ item, disabled, onToggle, children }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={item.description}
      aria-checked={item.done}
      disabled={disabled}
      onPress={() => onToggle(item)}
      style={styles.checkbox}
    >
      <Icon name={item.done ? 'checkbox' : 'square-outline'} size={26} color={item.done ? 'green' : 'secondaryText'} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
