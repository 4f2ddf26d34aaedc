import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/common/Button';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import InviteDetails from '../../components/team/InviteDetails';
import InviteForm from '../../components/team/InviteForm';
import { useListPropertiesQuery } from '../../store/api/propertyApi';
import { spacing } from '../../theme/layout';

/** Creates an invite, then shows its code. */
export default function InviteFormScreen({ navigation }) {
  const { t } = useTranslation();
  const propertiesQuery = useListPropertiesQuery();
  const [invite, setInvite] = useState(null);
  const properties = propertiesQuery.data?.items.filter(({ archived }) => !archived);

  if (properties && !invite) {
    return <InviteForm properties={properties} onCreated={setInvite} />;
  }
  return (
    <Screen
      isModal
      title={t('team.invite.title')}
      footer={invite && <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <QueryContent query={propertiesQuery} skeletonShape="rows">
        {() => (
          <ScrollContent gap={spacing.gutter}>
            <InviteDetails invite={invite} properties={properties} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
