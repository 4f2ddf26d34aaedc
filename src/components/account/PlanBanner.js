import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetAccountQuery } from '../../store/api/accountApi';
import { sizes, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const APPEARANCE_BY_PLAN_STATUS = {
  past_due: { tone: 'amber', icon: 'card' },
  lapsed: { tone: 'red', icon: 'lock-closed' },
};

/** A strip for under a tab's header, shown while the plan is past due or lapsed. It opens Subscription. */
export default function PlanBanner() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const planStatus = useGetAccountQuery().data?.organization?.plan_status;

  if (!APPEARANCE_BY_PLAN_STATUS[planStatus]) {
    return null;
  }

  const { tone, icon } = APPEARANCE_BY_PLAN_STATUS[planStatus];
  return (
    <Touchable
      onPress={() => navigation.navigate('Subscription')}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} size={17} color={tone} />
      <AppText variant="metadata" color={tone} style={styles.message}>
        {t(`subscription.banners.${planStatus}`)}
      </AppText>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 4,
  },
  message: { flex: 1, fontWeight: '600' },
});
