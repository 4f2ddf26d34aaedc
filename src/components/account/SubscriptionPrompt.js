import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { baseApi } from '../../store/api/baseApi';
import { useGetSubscriptionQuery } from '../../store/api/billingApi';
import { selectPendingCount } from '../../store/slices/queueSlice';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import PlanOptions from './PlanOptions';
import TopmostDialog from './TopmostDialog';

/** Answers a write that a lapsed plan refused. It renews in place, so the form beneath it keeps its input. */
export default function SubscriptionPrompt({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pendingCount = useSelector(selectPendingCount);
  const { data: subscription } = useGetSubscriptionQuery();
  const title = t('subscription.prompt.title');
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    dispatch(baseApi.util.invalidateTags(['Account']));
  }, [dispatch]);

  return (
    <TopmostDialog label={title} onClose={onClose}>
      <View style={styles.introduction}>
        <IconTile icon="lock-closed" tone="amber" size={56} />
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={styles.centered}>
          {t('subscription.messages.lapsed')}
        </AppText>
      </View>
      {pendingCount > 0 && <Banner icon="time" message={t('subscription.prompt.pending', { count: pendingCount })} />}
      {subscription && <PlanOptions subscription={{ ...subscription, plan_status: 'lapsed' }} />}
      <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
    </TopmostDialog>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, marginBottom: 6 },
  centered: { textAlign: 'center' },
});
