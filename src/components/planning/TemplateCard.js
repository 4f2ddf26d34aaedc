import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Icon from '../common/Icon';
import TradeTile from '../task/TradeTile';

export default function TemplateCard({ template, onPress }) {
  const { t } = useTranslation();
  const { tasks } = template;
  const details = [
    t('templates.taskCount', { count: tasks.length }),
    t('templates.duration', { count: tasks[tasks.length - 1].working_day_offset }),
  ];

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="cardTitle">{template.name}</AppText>
          <AppText variant="metadata">{details.join(' · ')}</AppText>
        </View>
        {template.is_default && <Badge tone="blue" label={t('templates.default')} />}
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </View>
      <Divider />
      <View aria-hidden style={styles.tasks}>
        {tasks.map((task, index) => (
          <View key={index} style={styles.task}>
            <TradeTile trade={task.trade} />
            <AppText variant="caption">{t('templates.day', { offset: task.working_day_offset })}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { flex: 1, gap: 2 },
  tasks: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  task: { alignItems: 'center', gap: 4 },
});
