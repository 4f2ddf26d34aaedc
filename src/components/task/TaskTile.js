import { StyleSheet, View } from 'react-native';

import { STATUS_TONES } from '../../config/tasks';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Icon from '../common/Icon';
import TradeTile from './TradeTile';

const STATUS_ICONS = { accepted: 'person-circle', started: 'play-circle', finished: 'checkmark-circle' };

/** A TradeTile that stands without text, so a mark repeats the status that its colour shows. */
export default function TaskTile({ task, isBlocking = task.status === 'declined', size = 32 }) {
  const { colors } = useTheme();
  const tone = isBlocking ? 'red' : STATUS_TONES[task.status];
  const icon = isBlocking ? 'alert-circle' : STATUS_ICONS[task.status];

  return (
    <View>
      <TradeTile trade={task.trade} tone={tone} size={size} />
      {icon && (
        <View style={[styles.mark, { backgroundColor: colors.card }]}>
          <Icon name={icon} size={14} color={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', right: -4, bottom: -4, borderRadius: radii.round },
});
