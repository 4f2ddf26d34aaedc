import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Banner from '../common/Banner';
import OptionRow from '../common/OptionRow';
import { ROLE_TONES } from '../team/roleTones';

/** Chooses the membership that takes an organization over, or warns that it closes when there is none. */
export default function SuccessorField({ succession, value, onChange }) {
  const { t } = useTranslation();
  const { org_name: name, candidates } = succession;

  if (candidates.length === 0) {
    return <Banner tone="amber" message={t('account.deletion.closure', { name })} />;
  }

  const label = t('account.deletion.successor', { name });
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="cardTitle">{label}</AppText>
      <AppText variant="metadata">{t('account.deletion.successorHint')}</AppText>
      {candidates.map((candidate) => (
        <OptionRow
          key={candidate.membership_id}
          title={candidate.display_name}
          subtitle={t(`roles.${candidate.role}`)}
          leading={<Avatar name={candidate.display_name} tone={ROLE_TONES[candidate.role]} />}
          isSelected={candidate.membership_id === value}
          onPress={() => onChange(candidate.membership_id)}
        />
      ))}
    </View>
  );
}
