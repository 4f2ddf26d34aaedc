import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import TradeTile from '../task/TradeTile';

const MAX_TILE_COUNT = 6;
const STATUS_MARKS = {
  finished: { name: 'checkmark-circle', color: 'green' },
  started: { name: 'play-circle', color: 'blue' },
  declined: { name: 'alert-circle', color: 'red' },
};

export default function TaskTiles({ tasks }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.tiles}>
      {tasks.slice(0, MAX_TILE_COUNT).map(({ trade, status }, index) => (
        <View key={index}>
          <TradeTile trade={trade} status={status} size={28} />
          {STATUS_MARKS[status] && (
            <View style={[styles.mark, { backgroundColor: colors.card }]}>
              <Icon {...STATUS_MARKS[status]} size={13} />
            </View>
          )}
        </View>
      ))}
      {tasks.length > MAX_TILE_COUNT && <AppText variant="metadata">{`+${tasks.length - MAX_TILE_COUNT}`}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: { position: 'absolute', right: -4, bottom: -4, borderRadius: radii.round },
});
