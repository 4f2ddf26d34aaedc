import { useTranslation } from 'react-i18next';

import Button from './Button';
import ButtonRow from './ButtonRow';

export default function DiscardActions({ onKeep, onDiscard }) {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      <Button variant="secondary" label={t('common.keepEditing')} onPress={onKeep} />
      <Button variant="danger" label={t('common.discard')} onPress={onDiscard} />
    </ButtonRow>
  );
}
