import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Field, { useInputStyle } from './Field';
import Icon from './Icon';
import Touchable from './Touchable';

/** A field that shows `text` and opens a chooser through `onPress`. */
export default function ButtonField({ label, hint, error, icon, text, placeholder, onPress, style }) {
  const inputStyle = useInputStyle({ hasError: Boolean(error) });

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        onPress={() => onPress()}
        style={[inputStyle, styles.button]}
      >
        {icon && <Icon name={icon} color="secondaryText" />}
        <AppText color={text ? 'text' : 'secondaryText'} style={styles.text}>
          {text || placeholder}
        </AppText>
        {!icon && <Icon name="chevron-down" size={16} color="secondaryText" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1, fontSize: 16 },
});
