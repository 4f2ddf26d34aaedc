import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/layout';
import AppText from './AppText';
import IconButton from './IconButton';

/** `isModal` shows Close instead of Back. Each of `actions` holds the props of an IconButton. */
export default function StackHeader({ title, isModal = false, actions = [] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={navigation.goBack}
      />
      <AppText role="heading" variant="label" color="text" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  title: { flex: 1, fontSize: 14, lineHeight: 18, textAlign: 'center' },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row' },
});
