import { useTranslation } from 'react-i18next';

/** Returns the MenuSheet actions that call `onSelect` with a RemovalSheet's `action`. An open turn disables them. */
export function useRemovalActions({ isArchived, hasOpenTurn, onSelect }) {
  const { t } = useTranslation();
  const createAction = (action, icon) => ({
    label: t(`properties.actions.${action}`),
    subtitle: hasOpenTurn && t('properties.actions.unavailable'),
    icon,
    isDestructive: action === 'delete',
    disabled: hasOpenTurn,
    onPress: () => onSelect(action),
  });

  return [
    isArchived ? createAction('restore', 'arrow-undo') : createAction('archive', 'archive'),
    createAction('delete', 'trash'),
  ];
}
