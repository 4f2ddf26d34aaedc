import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../utils/errors';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import SubmitButton from '../common/SubmitButton';
import PlanSummary from './PlanSummary';

/** Shows Save below the plan's summary, or below the conflict of a chosen unit that has an open turn. */
export default function ScheduleTurnFooter({ submission, plan, units, onChangeUnits }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conflict = submission.error?.code === 'open_turn_exists' ? submission.error.details : null;
  const otherUnits = units.filter(({ id }) => id !== conflict?.unit_id);
  const hasConflict = otherUnits.length < units.length;
  const error = conflict ? null : submission.error;

  return (
    <>
      {hasConflict && (
        <>
          <Banner tone="red" message={translateError(t, submission.error)} />
          <ButtonRow>
            <Button
              variant="tinted"
              label={t('planning.conflict.viewTurn')}
              onPress={() => navigation.navigate('TurnDetail', { turnId: conflict.turn_id })}
            />
            <Button
              variant="secondary"
              label={t('planning.conflict.removeUnit')}
              onPress={() => onChangeUnits(otherUnits)}
            />
          </ButtonRow>
        </>
      )}
      {plan && !hasConflict && !error && <PlanSummary plan={plan} />}
      <SubmitButton
        submission={{ ...submission, error }}
        label={t('planning.save', { count: Math.max(1, units.length) })}
      />
    </>
  );
}
