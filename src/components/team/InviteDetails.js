import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useGetAccountQuery } from '../../store/api/accountApi';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Divider from '../common/Divider';
import SummaryCard from '../common/SummaryCard';
import { describeScope } from './accessText';
import InviteEmailForm from './InviteEmailForm';

/** An invite's code and the ways to pass it on. */
export default function InviteDetails({ invite, properties }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  const { sharing } = useServices();
  const { data: account } = useGetAccountQuery();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied && t('team.invite.copied'));

  const organization = account?.organization.name ?? t('common.appName');
  const access = [t(`roles.${invite.role}`), describeScope(t, invite, properties)].filter(Boolean);

  return (
    <>
      <SummaryCard>
        <AppText variant="label">{t('auth.join.code')}</AppText>
        <AppText selectable variant="display" style={styles.code}>
          {invite.code}
        </AppText>
        <Divider />
        <View style={styles.facts}>
          <AppText variant="strong">{access.join(' · ')}</AppText>
          <AppText variant="metadata">
            {t('team.invite.validity', { time: formatTimestamp(invite.expires_at) })}
          </AppText>
        </View>
      </SummaryCard>
      <ButtonRow>
        <Button
          variant="tinted"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={isCopied ? t('team.invite.copied') : t('team.invite.copy')}
          onPress={async () => setIsCopied(await setStringAsync(invite.code))}
        />
        <Button
          icon="share-outline"
          label={t('team.invite.share')}
          onPress={() => sharing.shareText(t('team.invite.message', { organization, code: invite.code }))}
        />
      </ButtonRow>
      <InviteEmailForm invite={invite} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  facts: { gap: 2 },
});
