import { useTranslation } from 'react-i18next';

import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../../components/common/FloatingButton';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import PropertyCard from '../../components/property/PropertyCard';
import { sortArchivedLast } from '../../components/property/sortArchivedLast';
import { useListPropertiesQuery } from '../../store/api/propertyApi';

export default function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const propertiesQuery = useListPropertiesQuery();
  const addAction = { label: t('properties.add'), onPress: () => navigation.navigate('PropertyForm') };

  return (
    <Screen
      title={t('properties.title')}
      actions={[
        { icon: 'document-text-outline', label: t('setup.import'), onPress: () => navigation.navigate('Import') },
      ]}
    >
      <QueryContent query={propertiesQuery} skeletonShape="rows">
        {({ items }) => (
          <>
            <CardList
              data={sortArchivedLast(items)}
              renderItem={({ item }) => (
                <PropertyCard
                  property={item}
                  onPress={() => navigation.navigate('PropertyDetail', { propertyId: item.id })}
                />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="business-outline"
                  title={t('properties.empty.title')}
                  message={t('properties.empty.message')}
                  action={{ ...addAction, icon: 'add' }}
                />
              }
              bottomPadding={FLOATING_BUTTON_CLEARANCE}
              onRefresh={propertiesQuery.refetch}
            />
            {items.length > 0 && <FloatingButton {...addAction} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
