import { useTranslation } from 'react-i18next';

import { WALK_KINDS } from '../../config/walkChecklist';
import ChipField from '../common/ChipField';

export default function WalkKindField({ draft, onUpdate }) {
  const { t } = useTranslation();

  return (
    <ChipField
      label={t('walk.kind')}
      options={WALK_KINDS.map((kind) => ({ value: kind, label: t(`walk.kinds.${kind}`) }))}
      value={draft.kind}
      onChange={(kind) => onUpdate((current) => ({ ...current, kind }))}
    />
  );
}
