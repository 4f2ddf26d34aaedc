import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useFormatter } from '../../hooks/useFormatter';
import { convertUpload } from '../../hooks/useOwnerPhotos';
import { retryMutation } from '../../store/slices/queueSlice';
import { translateError } from '../../utils/errors';
import { showToast } from '../../utils/toast';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import PhotoStrip from '../photo/PhotoStrip';
import { describeMutations } from './mutationText';

const STATE_TONES = { pending: 'blue', failed: 'red', rejected: 'amber' };
/** Only another person can end these errors, so the user may stop waiting for that. */
const INDEFINITE_ERROR_CODES = ['membership_inactive', 'plan_lapsed'];

/** Shows one unsent mutation, or several photos that share their owner and state. */
export default function MutationCard({ mutations, onDismiss }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatTimestamp } = useFormatter();
  const [{ id, type, state, error, unitNumber, occurredAt }] = mutations;
  const { icon, title, text } = describeMutations(t, mutations);
  const isUpload = type === 'uploadPhoto';
  // PhotoStrip shows each failed photo's own cause and actions, and the screen says when the phone is offline.
  const showsError = Boolean(error) && error.code !== 'network' && !(isUpload && state === 'failed');
  const isDismissible = showsError && (state !== 'pending' || INDEFINITE_ERROR_CODES.includes(error.code));

  const handleRetry = () => dispatch(retryMutation(id)).catch(() => showToast(t('sync.storageFailed'), 'error'));

  return (
    <Card role="group" aria-label={title} tone={STATE_TONES[state]}>
      <ListRow
        title={title}
        subtitle={`${t('common.unit', { number: unitNumber })} · ${formatTimestamp(occurredAt)}`}
        leading={<IconTile icon={icon} tone={STATE_TONES[state]} />}
        style={styles.header}
      />
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {isUpload && <PhotoStrip key={id} photos={mutations.map(convertUpload)} />}
      {showsError && (
        <AppText variant="metadata" color={state === 'failed' ? 'red' : 'amber'}>
          {translateError(t, error)}
        </AppText>
      )}
      {isDismissible && (
        <ButtonRow>
          <Button variant="secondary" label={t('sync.dismiss.action')} onPress={onDismiss} />
          {state === 'failed' && (
            <Button variant="tinted" icon="refresh" label={t('common.retry')} onPress={handleRetry} />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
