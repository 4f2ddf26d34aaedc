import { useTranslation } from 'react-i18next';

import ChipField from '../common/ChipField';
import TextField from '../common/TextField';

const COMMON_SCOPES_BY_TRADE = {
  maintenance: ['trashOut', 'repairs', 'rekey'],
  paint: ['touchUp', 'fullPaint'],
  cleaning: ['touchUp', 'deepClean'],
  carpet: ['spotClean', 'steamClean', 'replace'],
  other: ['trashOut', 'pestControl', 'resurfacing'],
};

/** A task's scope as free text, with the common scopes of `trade` one tap away. */
export default function ScopeField({ trade, value, onChange }) {
  const { t } = useTranslation();
  const scopes = COMMON_SCOPES_BY_TRADE[trade]?.map((key) => t(`planning.scopes.${key}`));

  return (
    <>
      <TextField
        label={t('planning.task.scope')}
        placeholder={t('planning.optional')}
        maxLength={100}
        value={value}
        onChange={onChange}
      />
      {scopes && (
        <ChipField
          options={scopes.map((scope) => ({ value: scope, label: scope }))}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
