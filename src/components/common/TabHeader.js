import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetAccountQuery } from '../../store/api/accountApi';
import { sizes, spacing } from '../../theme/layout';
import AppText from './AppText';
import Avatar, { getInitials } from './Avatar';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** `subtitle` is a text or an element. Each of `actions` holds the props of an IconButton. */
export default function TabHeader({ title, subtitle, actions = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const displayName = useGetAccountQuery().data?.user.display_name ?? '';

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? <AppText variant="metadata">{subtitle}</AppText> : subtitle}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} variant="filled" {...action} />
      ))}
      {route.name !== 'Account' && (
        <Touchable
          aria-label={`${t('tabs.Account')} ${getInitials(displayName)}`}
          onPress={() => navigation.navigate('Account')}
        >
          <Avatar name={displayName} size={sizes.touchTarget} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
});
