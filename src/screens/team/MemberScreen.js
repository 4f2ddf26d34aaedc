import { useTranslation } from 'react-i18next';

import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import MemberDetails from '../../components/team/MemberDetails';
import MemberLoader from '../../components/team/MemberLoader';

export default function MemberScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const editAction = {
    icon: 'create-outline',
    label: t('team.member.edit'),
    onPress: () => navigation.navigate('MemberForm', { userId }),
  };

  return (
    <MemberLoader userId={userId}>
      {({ member, properties, refetch }) => (
        <Screen title={t('team.member.title')} actions={member.editable ? [editAction] : []}>
          <ScrollContent onRefresh={refetch}>
            <MemberDetails member={member} properties={properties} />
          </ScrollContent>
        </Screen>
      )}
    </MemberLoader>
  );
}
