import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import { describeScope } from './accessText';
import CallButton from './CallButton';
import { ROLE_TONES } from './roleTones';

/** One result of listTeamRows: a header, an invite or a member. */
export default function TeamRow({ row, properties, onOpenInvite, onOpenMember }) {
  const { t } = useTranslation();
  const { type, title, record } = row;

  if (type === 'header') {
    return <SectionHeader title={title} />;
  }

  const scope = describeScope(t, record, properties);
  if (type === 'invite') {
    return (
      <Card style={styles.card}>
        <ListRow
          title={t(`roles.${record.role}`)}
          subtitle={[scope, record.email].filter(Boolean).join('\n')}
          leading={<IconTile icon="mail-outline" size={42} />}
          trailing={<Badge label={record.code} />}
          onPress={() => onOpenInvite(record)}
        />
      </Card>
    );
  }

  const contactName = record.name !== record.display_name && record.display_name;
  return (
    <Card style={[styles.card, styles.memberCard]}>
      <View style={styles.member}>
        <ListRow
          title={record.name}
          subtitle={[record.active ? scope : t(`roles.${record.role}`), contactName].filter(Boolean).join(' · ')}
          leading={<Avatar name={record.name} tone={record.active ? ROLE_TONES[record.role] : 'neutral'} size={42} />}
          trailing={record.phone ? null : undefined}
          onPress={() => onOpenMember(record)}
        />
      </View>
      <CallButton name={record.name} phone={record.phone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  memberCard: { flexDirection: 'row', alignItems: 'center' },
  member: { flex: 1 },
});
