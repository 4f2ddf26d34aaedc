import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Avatar from '../../src/components/common/Avatar';
import Banner from '../../src/components/common/Banner';
import Button from '../../src/components/common/Button';
import ChipField from '../../src/components/common/ChipField';
import ListRow from '../../src/components/common/ListRow';
import SegmentedControl from '../../src/components/common/SegmentedControl';
import Sheet from '../../src/components/common/Sheet';
import { ROLE_TONES } from '../../src/components/team/roleTones';
import { useSubmission } from '../../src/hooks/useSubmission';
import { DEMO_ACCOUNTS } from '../demo/accounts';
import { BILLING_MODES, PLAN_STATUSES } from '../FakeBilling';
import { pushNewestNotification, signInAs } from './actions';

const TABS = [
  { value: 'accounts', label: 'Sign in as' },
  { value: 'services', label: 'Billing and push' },
];

const createOptions = (values) => values.map((value) => ({ value, label: value }));

export default function DevSheet({ services, onRestart, onClose }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('accounts');
  const [billingSettings, setBillingSettings] = useState(services.billing.getSettings);
  const submission = useSubmission(async (runAction) => {
    await runAction();
    onClose();
  });

  function updateBilling(changes) {
    services.billing.updateSettings(changes);
    setBillingSettings(services.billing.getSettings());
    if (changes.status) {
      onRestart();
    }
  }

  return (
    <Sheet
      title="Dev menu"
      onClose={onClose}
      footer={submission.error && <Banner tone="red" message={submission.error.message} />}
    >
      <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      {tab === 'accounts' ? (
        <View>
          {DEMO_ACCOUNTS.map(({ email, displayName, role, company }) => (
            <ListRow
              key={email}
              title={company || displayName}
              subtitle={`${t(`roles.${role}`)} · ${email}`}
              leading={<Avatar name={company || displayName} tone={ROLE_TONES[role]} />}
              disabled={submission.isSubmitting}
              onPress={() => submission.submit(() => signInAs(services, email).then(onRestart))}
            />
          ))}
        </View>
      ) : (
        <>
          <ChipField
            label="FakeBilling status"
            hint="Reaches the server while a property manager is signed in."
            options={createOptions(PLAN_STATUSES)}
            value={billingSettings.status}
            onChange={(status) => updateBilling({ status })}
          />
          <ChipField
            label="FakeBilling calls"
            options={createOptions(BILLING_MODES)}
            value={billingSettings.mode}
            onChange={(mode) => updateBilling({ mode })}
          />
          <Button
            variant="tinted"
            icon="notifications-outline"
            label="Push the newest notification"
            isLoading={submission.isSubmitting}
            onPress={() => submission.submit(() => pushNewestNotification(services))}
          />
        </>
      )}
    </Sheet>
  );
}
