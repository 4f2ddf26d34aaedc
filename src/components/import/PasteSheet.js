import { useTranslation } from 'react-i18next';

import { useSubmission } from '../../hooks/useSubmission';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import TextField from '../common/TextField';

export default function PasteSheet({ importFlow, onClose }) {
  const { t } = useTranslation();
  const { pastedText, setPastedText, previewPastedText } = importFlow;
  const submission = useSubmission(previewPastedText);

  return (
    <Sheet
      title={t('import.paste.title')}
      onClose={onClose}
      footer={
        <SubmitButton submission={submission} label={t('import.paste.submit')} disabled={pastedText.trim() === ''} />
      }
    >
      <TextField
        label={t('import.paste.label')}
        hint={t('import.paste.hint')}
        placeholder={t('import.paste.example')}
        value={pastedText}
        onChange={setPastedText}
        multiline
        scrollEnabled
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
}
