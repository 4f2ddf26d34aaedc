import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { useSession } from '../hooks/useSession';
import { startLiveUpdates } from '../store/liveUpdates';
import { useIsMotionReduced } from '../theme/motion';
import { useTheme } from '../theme/ThemeContext';
import { listRoutes } from './routes';
import TabNavigator from './TabNavigator';
import { useLinkingOptions } from './useLinkingOptions';
import { usePushNavigation } from './usePushNavigation';

const Stack = createNativeStackNavigator();

export default function MemberNavigator({ incomingLinks }) {
  const { colors, isDark } = useTheme();
  const { membershipId, role } = useSession();
  const dispatch = useDispatch();
  const isMotionReduced = useIsMotionReduced();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linking = useLinkingOptions(role, incomingLinks, navigation);

  useEffect(() => dispatch(startLiveUpdates(membershipId, navigation)), [dispatch, membershipId, navigation]);
  usePushNavigation(navigation, isReady);
  useOfflinePrefetch();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, background: colors.page, notification: colors.danger },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} linking={linking} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listRoutes(role).stackRoutes.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: getAnimation(isModal, isMotionReduced) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function getAnimation(isModal, isMotionReduced) {
  if (isMotionReduced) {
    return 'fade';
  }
  return isModal ? 'slide_from_bottom' : 'default';
}
