import { useTranslation } from 'react-i18next';

import EmptyState from '../common/EmptyState';

export default function NoUnitsState({ onAdd }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="home-outline"
      title={t('planning.noUnits.title')}
      message={t('planning.noUnits.message')}
      action={{ label: t('planning.noUnits.action'), icon: 'add', onPress: onAdd }}
    />
  );
}
