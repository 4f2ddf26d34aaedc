import { StyleSheet } from 'react-native';

import AppText from '../common/AppText';

/** The description of `item`, struck through once it is done. */
export default function PunchDescription({ item, style, ...textProps }) {
  return (
    <AppText color={item.done ? 'secondaryText' : 'text'} style={[item.done && styles.done, style]} {...textProps}>
      {item.description}
    </AppText>
  );
}

const styles = StyleSheet.create({
  done: { textDecorationLine: 'line-through' },
});
