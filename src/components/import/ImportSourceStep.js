import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmission } from '../../hooks/useSubmission';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SubmitButton from '../common/SubmitButton';
import PasteSheet from './PasteSheet';
import UploadProgress from './UploadProgress';

const FACTS = [
  { name: 'formats', icon: 'grid', tone: 'green' },
  { name: 'review', icon: 'eye', tone: 'blue' },
  { name: 'privacy', icon: 'lock-closed', tone: 'violet' },
];

export default function ImportSourceStep({ importFlow }) {
  const { t } = useTranslation();
  const [isPasting, setIsPasting] = useState(false);
  const submission = useSubmission(importFlow.previewPickedFile);

  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          <UploadProgress progress={importFlow.uploadProgress} processingLabel={t('import.reading')} />
          <SubmitButton submission={submission} icon="folder-open" label={t('import.source.chooseFile')} />
          <Button
            variant="secondary"
            icon="clipboard-outline"
            label={t('import.paste.title')}
            disabled={submission.isSubmitting}
            onPress={() => setIsPasting(true)}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyState
          icon="document-text-outline"
          title={t('import.source.title')}
          message={t('import.source.message')}
        />
        <ListGroup>
          {FACTS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              title={t(`import.facts.${name}.title`)}
              subtitle={t(`import.facts.${name}.detail`)}
              leading={<IconTile icon={icon} tone={tone} />}
            />
          ))}
        </ListGroup>
      </ScrollContent>
      {isPasting && <PasteSheet importFlow={importFlow} onClose={() => setIsPasting(false)} />}
    </Screen>
  );
}
