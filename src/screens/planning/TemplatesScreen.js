import { useTranslation } from 'react-i18next';

import AppText from '../../components/common/AppText';
import CardList from '../../components/common/CardList';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/common/FloatingButton';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import TemplateCard from '../../components/planning/TemplateCard';
import { useListTemplatesQuery } from '../../store/api/planningApi';

export default function TemplatesScreen({ navigation }) {
  const { t } = useTranslation();
  const templatesQuery = useListTemplatesQuery();

  return (
    <Screen title={t('templates.title')}>
      <QueryContent query={templatesQuery}>
        {({ items }) => (
          <>
            <CardList
              data={items}
              renderItem={({ item }) => (
                <TemplateCard
                  template={item}
                  onPress={() => navigation.navigate('TemplateForm', { templateId: item.id })}
                />
              )}
              ListHeaderComponent={<AppText color="secondaryText">{t('templates.introduction')}</AppText>}
              bottomPadding={FLOATING_BUTTON_CLEARANCE}
              onRefresh={templatesQuery.refetch}
            />
            <FloatingButton label={t('templates.add')} onPress={() => navigation.navigate('TemplateForm')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
