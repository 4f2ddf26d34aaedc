import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

export default function TaskSheetActions({ onRemove, onDone }) {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      {onRemove && <Button variant="secondary" label={t('planning.task.remove')} onPress={onRemove} />}
      <Button label={t('common.done')} onPress={onDone} />
    </ButtonRow>
  );
}
