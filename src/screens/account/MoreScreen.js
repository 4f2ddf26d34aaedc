import { useTranslation } from 'react-i18next';

import IconTile from '../../components/common/IconTile';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionHeader from '../../components/common/SectionHeader';
import { useSession } from '../../hooks/useSession';
import { useGetAccountQuery } from '../../store/api/accountApi';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useSession();
  const { data: account } = useGetAccountQuery();

  const renderRow = (routeName, icon, tone) => (
    <ListRow
      title={t(`more.${routeName}.title`)}
      subtitle={t(`more.${routeName}.subtitle`)}
      leading={<IconTile icon={icon} tone={tone} size={40} />}
      onPress={() => navigation.navigate(routeName)}
    />
  );

  return (
    <Screen title={t('tabs.More')} subtitle={account?.organization?.name}>
      <ScrollContent>
        <SectionHeader title={t('more.manage')} />
        <ListGroup>
          {renderRow('Properties', 'business', 'blue')}
          {renderRow('Team', 'people', 'violet')}
          {renderRow('Templates', 'copy', 'amber')}
          {renderRow('Import', 'document-text', 'green')}
        </ListGroup>
        <SectionHeader title={t('common.you')} />
        <ListGroup>
          {role === 'pm' && renderRow('MyWork', 'hammer', 'neutral')}
          {renderRow('Account', 'person-circle', 'neutral')}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
