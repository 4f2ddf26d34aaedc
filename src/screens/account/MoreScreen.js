import { useTranslation } from 'react-i18next';

import IconTile from '../../components/common/IconTile';
import ListGroup from '../../components/common/ListGroup';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import { useGetAccountQuery } from '../../store/api/accountApi';

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: account } = useGetAccountQuery();

  return (
    <Screen title={t('tabs.More')} subtitle={account?.organization.name}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            title={t('properties.title')}
            leading={<IconTile icon="business" tone="blue" />}
            onPress={() => navigation.navigate('Properties')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
