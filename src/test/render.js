import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';

import AppProviders from '../AppProviders';
import { createTokenStore } from '../services/tokenStore';
import { createAccount, createTokens } from './factories';
import { createTestServices } from './services';
import { createTestServer } from './testServer';

const Stack = createNativeStackNavigator();

/** Returns a test server with `responses` and services on which a member with `role` is signed in. */
export async function createTestPhone({ role = 'sm', isSignedIn = true, responses, services: serviceOverrides } = {}) {
  const server = createTestServer({ 'GET /me': createAccount({ role }), ...responses });
  const services = { ...createTestServices(server), ...serviceOverrides };
  if (isSignedIn) {
    await createTokenStore(services).saveTokens(createTokens({ role }));
  }
  return { server, services };
}

/** Renders `element`, which contains AppProviders, and waits until the session is restored. */
export async function renderAndRestore(element) {
  render(element);
  await act(async () => {});
  return userEvent.setup();
}

/**
 * Renders `component` as a stack screen with `params`, above a screen named "Previous". Other options go to
 * createTestPhone. `navigationActions` collects the payload of each navigation to another screen.
 */
export async function renderScreen(component, { params, ...phoneOptions } = {}) {
  const { server, services } = await createTestPhone(phoneOptions);
  const navigation = createNavigationContainerRef();
  const navigationActions = [];

  const user = await renderAndRestore(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Current', params }] }}
        onUnhandledAction={(action) => navigationActions.push(action.payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="Current" component={component} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { user, server, services, navigation, navigationActions };
}
