import { useTranslation } from 'react-i18next';

import { useListTemplatesQuery } from '../../store/api/planningApi';
import Banner from '../common/Banner';
import SectionHeader from '../common/SectionHeader';
import SelectField from '../common/SelectField';

/** Heads the proposed turns. "Select all" leaves out a turn with a warning, which needs a tap of its own. */
export default function TurnSectionHeader({ preview, selectedCount, templateId, onChangeTemplate, onChangeChoices }) {
  const { t } = useTranslation();
  const templates = useListTemplatesQuery().data?.items ?? [];
  const { turns } = preview;
  const clearAction = {
    label: t('import.turns.clear'),
    onPress: () => onChangeChoices(Object.fromEntries(turns.map(({ key }) => [key, false]))),
  };
  const selectAllAction = turns.some(({ warnings }) => warnings.length === 0)
    ? { label: t('import.turns.selectAll'), onPress: () => onChangeChoices({}) }
    : null;

  return (
    <>
      {templates.length > 0 && turns.some((turn) => !turn.turn_id) && (
        <SelectField
          label={t('import.turns.template')}
          options={templates.map(({ id, name }) => ({ value: id, label: name }))}
          value={templateId ?? templates[0].id}
          onChange={onChangeTemplate}
        />
      )}
      <SectionHeader
        title={t('import.turns.title', { selectedCount, turnCount: turns.length })}
        action={selectedCount > 0 ? clearAction : selectAllAction}
      />
      {preview.turn_count > turns.length && <Banner message={t('import.turns.limit', { limit: turns.length })} />}
    </>
  );
}
