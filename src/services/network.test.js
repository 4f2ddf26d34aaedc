import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

it("turns off NetInfo's own reachability requests", () => {
  createNetwork();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('calls the listener when the network changes', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  addEventListener.mock.lastCall[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledTimes(1);
});
