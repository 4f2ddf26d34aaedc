import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import TaskTile from '../task/TaskTile';

const MAX_TILE_COUNT = 6;

export default function TaskTiles({ tasks }) {
  return (
    <View aria-hidden style={styles.tiles}>
      {tasks.slice(0, MAX_TILE_COUNT).map((task, index) => (
        <TaskTile key={index} task={task} size={28} />
      ))}
      {tasks.length > MAX_TILE_COUNT && <AppText variant="metadata">{`+${tasks.length - MAX_TILE_COUNT}`}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
