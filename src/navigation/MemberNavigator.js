import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useTheme } from '../theme/ThemeContext';
import { createLinking } from './linking';
import { listRoutes } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function MemberNavigator({ role }) {
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => createLinking(role), [role]);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, background: colors.page, notification: colors.danger },
  };

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listRoutes(role).stackRoutes.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{ animation: isModal ? 'slide_from_bottom' : 'default' }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
