import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/common/Icon';
import { useSession } from '../hooks/useSession';
import { getUnreadCount, useListNotificationsInfiniteQuery } from '../store/api/notificationApi';
import { listRoutes } from './routes';
import TabLabel from './TabLabel';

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
  const { role } = useSession();
  const insets = useSafeAreaInsets();
  const { unreadCount } = useListNotificationsInfiniteQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: getUnreadCount(data) }),
  });

  const unreadBadge = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;
  const hasBadge = (route) => route.name === 'Inbox' && unreadCount > 0;

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: t(`tabs.${route.name}`),
    tabBarLabelPosition: 'below-icon',
    tabBarLabel: ({ children, focused }) => (
      <TabLabel title={children} badge={hasBadge(route) && unreadBadge} isFocused={focused} />
    ),
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
        size={24}
        color={focused ? 'text' : 'secondaryText'}
      />
    ),
    ...(hasBadge(route) && { tabBarAccessibilityLabel: t('inbox.tabLabel', { unreadCount: unreadBadge }) }),
  });

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      {listRoutes(role).tabRoutes.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
