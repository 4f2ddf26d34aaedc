import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteUnitMutation, useUpdateUnitMutation } from '../../store/api/propertyApi';
import MenuSheet from '../common/MenuSheet';
import RemovalSheet from './RemovalSheet';
import UnitFormSheet from './UnitFormSheet';
import { useRemovalActions } from './useRemovalActions';

/** A unit's menu and the sheets that it leads to. `sheetName` is menu, edit, archive, restore or delete. */
export default function UnitSheets({ property, unit, sheetName, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateUnit] = useUpdateUnitMutation();
  const [deleteUnit] = useDeleteUnitMutation();
  const { id: unitId, open_turn_id: turnId } = unit;
  const removalActions = useRemovalActions({
    isArchived: unit.archived,
    hasOpenTurn: Boolean(turnId),
    onSelect: onOpen,
  });
  const name = t('common.unit', { number: unit.number });

  if (sheetName === 'edit') {
    return <UnitFormSheet unit={unit} onClose={onClose} />;
  }
  if (sheetName !== 'menu') {
    return (
      <RemovalSheet
        action={sheetName}
        name={name}
        message={t(`units.confirmMessages.${sheetName}`)}
        onSetArchived={(archived) => updateUnit({ unitId, data: { archived } }).unwrap()}
        onDelete={(idempotencyKey) => deleteUnit({ unitId, idempotencyKey }).unwrap()}
        onClose={onClose}
      />
    );
  }

  const turnAction = turnId
    ? {
        label: t('units.openTurn'),
        subtitle: t(`stages.${unit.open_turn_stage}`),
        icon: 'construct',
        onPress: () => navigation.navigate('TurnDetail', { turnId }),
      }
    : {
        label: t('units.scheduleTurn'),
        icon: 'calendar',
        disabled: unit.archived || property.archived,
        onPress: () => navigation.navigate('ScheduleTurn', { propertyId: property.id, unitId }),
      };

  return (
    <MenuSheet
      title={name}
      subtitle={property.name}
      actions={[
        turnAction,
        {
          label: t('units.history'),
          icon: 'time',
          onPress: () => navigation.navigate('UnitHistory', { unitId, unitNumber: unit.number }),
        },
        { label: t('units.edit'), icon: 'create', onPress: () => onOpen('edit') },
        ...removalActions,
      ]}
      onClose={onClose}
    />
  );
}
