import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeletePropertyMutation, useUpdatePropertyMutation } from '../../store/api/propertyApi';
import MenuSheet from '../common/MenuSheet';
import RemovalSheet from './RemovalSheet';
import { useRemovalActions } from './useRemovalActions';

/** A property's menu and the sheets that it leads to. `sheetName` is menu, archive, restore or delete. */
export default function PropertySheets({ property, sheetName, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateProperty] = useUpdatePropertyMutation();
  const [deleteProperty] = useDeletePropertyMutation();
  const removalActions = useRemovalActions({
    isArchived: property.archived,
    hasOpenTurn: property.open_turn_count > 0,
    onSelect: onOpen,
  });
  const propertyId = property.id;

  async function deleteAndLeave(idempotencyKey) {
    await deleteProperty({ propertyId, idempotencyKey }).unwrap();
    navigation.goBack();
  }

  if (sheetName === 'menu') {
    const editAction = {
      label: t('properties.edit'),
      icon: 'create',
      onPress: () => navigation.navigate('PropertyForm', { propertyId }),
    };
    return <MenuSheet title={property.name} actions={[editAction, ...removalActions]} onClose={onClose} />;
  }
  return (
    <RemovalSheet
      action={sheetName}
      name={property.name}
      message={t(`properties.confirmMessages.${sheetName}`)}
      onSetArchived={(archived) => updateProperty({ propertyId, data: { archived } }).unwrap()}
      onDelete={deleteAndLeave}
      onClose={onClose}
    />
  );
}
