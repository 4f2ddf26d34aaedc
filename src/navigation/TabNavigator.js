import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/common/Icon';
import { useSession } from '../hooks/useSession';
import { getUnreadCount, useListNotificationsInfiniteQuery } from '../store/api/notificationApi';
import { useTheme } from '../theme/ThemeContext';
import { typography } from '../theme/typography';
import { listRoutes } from './routes';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;
const TAB_ICONS = {
  Portfolio: 'stats-chart',
  Board: 'albums',
  Schedule: 'calendar',
  MyWork: 'hammer',
  Inbox: 'notifications',
  More: 'grid',
  Account: 'person-circle',
};

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { role } = useSession();
  const insets = useSafeAreaInsets();
  const { unreadCount } = useListNotificationsInfiniteQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: getUnreadCount(data) }),
  });

  const badgeOptions = {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarBadgeStyle: { fontSize: typography.caption.fontSize, fontWeight: typography.badge.fontWeight },
    tabBarAccessibilityLabel: t('inbox.tabLabel', { unreadCount }),
  };

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: t(`tabs.${route.name}`),
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelPosition: 'below-icon',
    // Five scaled labels do not fit a phone's width.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { ...typography.caption, fontFamily: 'System' },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
        size={24}
        color={focused ? 'text' : 'secondaryText'}
      />
    ),
    ...(route.name === 'Inbox' && unreadCount > 0 && badgeOptions),
  });

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      {listRoutes(role).tabRoutes.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
