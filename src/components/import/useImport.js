import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { ApiError } from '../../services/httpClient';
import { useApplyImportMutation, usePreviewImportMutation } from '../../store/api/importApi';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const CONTENT_TOO_LARGE = 413;

/**
 * Holds one import from its source to its result. Each action rejects with an API error and then leaves
 * the preview as it was. `uploadProgress` runs from 0 to 1 during a request, and is null otherwise.
 */
export function useImport(propertyId) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const [previewImport] = usePreviewImportMutation();
  const [applyImport] = useApplyImportMutation();
  const [pickedDocument, setPickedDocument] = useState(null);
  const [pastedText, setPastedText] = useState('');
  const [{ source, options, preview }, setDraft] = useState({});
  const [uploadProgress, setUploadProgress] = useState(null);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (pickedDocument) {
      return () => documentPicker.releaseDocument(pickedDocument);
    }
  }, [documentPicker, pickedDocument]);

  async function sendUpload(sendMutation, upload) {
    setUploadProgress(0);
    const onUploadProgress = ({ progress = 0 }) => setUploadProgress((current) => (current === null ? null : progress));
    try {
      return await sendMutation({ ...upload, onUploadProgress }).unwrap();
    } finally {
      setUploadProgress(null);
    }
  }

  async function loadPreview(nextSource, nextOptions = { property_id: propertyId, groups: [] }) {
    const nextPreview = await sendUpload(previewImport, { file: nextSource.uploadPart, options: nextOptions });
    setDraft({ source: nextSource, options: nextOptions, preview: nextPreview });
  }

  async function previewPickedFile() {
    const picked = await documentPicker.pickDocument();
    setPickedDocument(picked);
    if (picked?.size > MAX_FILE_BYTES) {
      throw new ApiError(CONTENT_TOO_LARGE, { code: 'import_file_too_large' });
    }
    if (picked) {
      await loadPreview(picked);
    }
  }

  async function confirmImport(finalOptions, idempotencyKey) {
    const allOptions = { ...options, ...finalOptions, reason: t('import.auditReason') };
    setResult(await sendUpload(applyImport, { file: source.uploadPart, options: allOptions, idempotencyKey }));
  }

  return {
    sourceName: source?.name,
    preview,
    uploadProgress,
    result,
    pastedText,
    setPastedText,
    previewPickedFile,
    previewPastedText: () => loadPreview({ name: t('import.paste.name'), uploadPart: pastedText }),
    chooseColumns: (columns) => loadPreview(source, { ...options, columns }),
    chooseProperty: (choice) =>
      loadPreview(source, {
        ...options,
        groups: [...options.groups.filter(({ name }) => name !== choice.name), choice],
      }),
    confirmImport,
    restartImport: () => setDraft({}),
  };
}
