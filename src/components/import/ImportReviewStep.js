import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSubmission } from '../../hooks/useSubmission';
import { spacing } from '../../theme/layout';
import CardList from '../common/CardList';
import DiscardGuard from '../common/DiscardGuard';
import Screen from '../common/Screen';
import SubmitButton from '../common/SubmitButton';
import TimeZoneField, { getPhoneTimeZone } from '../property/TimeZoneField';
import FileDetails from './FileDetails';
import ImportSummary from './ImportSummary';
import ProblemSection from './ProblemSection';
import PropertySection from './PropertySection';
import ProposedTurnCard from './ProposedTurnCard';
import TurnSectionHeader from './TurnSectionHeader';
import UploadProgress from './UploadProgress';

export default function ImportReviewStep({ importFlow }) {
  const { t } = useTranslation();
  const { preview } = importFlow;
  const [timeZone, setTimeZone] = useState(getPhoneTimeZone);
  const [templateId, setTemplateId] = useState();
  const [choicesByTurnKey, setChoicesByTurnKey] = useState({});

  const isSelected = (turn) => choicesByTurnKey[turn.key] ?? turn.warnings.length === 0;
  const turnKeys = preview.turns.filter(isSelected).map(({ key }) => key);
  const unitCount = preview.new_unit_count + preview.changed_unit_count;
  const hasChanges = unitCount + turnKeys.length > 0;
  const submission = useSubmission((_input, idempotencyKey) =>
    importFlow.confirmImport({ time_zone: timeZone, template_id: templateId, turn_keys: turnKeys }, idempotencyKey),
  );

  const header = (
    <View style={styles.header}>
      <ImportSummary sourceName={importFlow.sourceName} preview={preview} />
      <FileDetails preview={preview} onChooseColumns={importFlow.chooseColumns} />
      {preview.problem_count > 0 && <ProblemSection problems={preview.problems} problemCount={preview.problem_count} />}
      {preview.groups.length > 0 && <PropertySection groups={preview.groups} onChoose={importFlow.chooseProperty} />}
      {preview.groups.some((group) => group.property_name && !group.property_id) && (
        <TimeZoneField value={timeZone} onChange={setTimeZone} hint={t('import.properties.timeZoneHint')} />
      )}
      {preview.turn_count > 0 && (
        <TurnSectionHeader
          preview={preview}
          selectedCount={turnKeys.length}
          templateId={templateId}
          onChangeTemplate={setTemplateId}
          onChangeChoices={setChoicesByTurnKey}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('import.review.title')}
      actions={[
        {
          icon: 'folder-open-outline',
          label: t('import.review.restart'),
          disabled: submission.isSubmitting,
          onPress: importFlow.restartImport,
        },
      ]}
      footer={
        <>
          {submission.isSubmitting && (
            <UploadProgress progress={importFlow.uploadProgress} processingLabel={t('import.saving')} />
          )}
          <SubmitButton
            submission={submission}
            label={describeSubmission(t, unitCount, turnKeys.length)}
            disabled={!hasChanges}
          />
        </>
      }
    >
      <CardList
        data={preview.turns}
        extraData={choicesByTurnKey}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => (
          <ProposedTurnCard
            turn={item}
            isSelected={isSelected(item)}
            onPress={() => setChoicesByTurnKey({ ...choicesByTurnKey, [item.key]: !isSelected(item) })}
          />
        )}
        ListHeaderComponent={header}
      />
      <DiscardGuard isDirty={hasChanges && !submission.isSubmitting} />
    </Screen>
  );
}

function describeSubmission(t, unitCount, turnCount) {
  const units = t('properties.unitCount', { count: unitCount });
  const turns = t('import.turnCount', { count: turnCount });
  if (unitCount > 0 && turnCount > 0) {
    return t('import.review.submitBoth', { units, turns });
  }
  return unitCount + turnCount > 0
    ? t('import.review.submit', { items: unitCount > 0 ? units : turns })
    : t('import.review.nothing');
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardPadding },
});
