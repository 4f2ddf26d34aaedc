import { StyleSheet, View } from 'react-native';

import AppText from '../components/common/AppText';
import { radii } from '../theme/layout';
import { useTheme } from '../theme/ThemeContext';

/**
 * A tab's title and optional `badge`, in the order in which its accessible name has them. Neither scales,
 * because five scaled labels do not fit a phone's width.
 */
export default function TabLabel({ title, badge, isFocused }) {
  const { colors } = useTheme();

  return (
    <>
      <AppText
        variant="caption"
        color={isFocused ? 'text' : 'secondaryText'}
        allowFontScaling={false}
        numberOfLines={1}
      >
        {title}
      </AppText>
      {Boolean(badge) && (
        <View style={[styles.badge, { backgroundColor: colors.danger }]}>
          <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
            {badge}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.round,
  },
});
