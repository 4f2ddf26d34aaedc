import { screen } from '@testing-library/react-native';

import TurnDetailScreen from '../screens/turn/TurnDetailScreen';
import { createMember, createTurn } from './factories';
import { renderScreen } from './render';
import { createList } from './testServer';

/** Renders Turn detail for createTurn(`turnOverrides`), and waits until the turn is shown. */
export async function renderTurnDetail(turnOverrides, responses) {
  const view = await renderScreen(TurnDetailScreen, {
    params: { turnId: 'turn-1' },
    responses: {
      'GET /turns/turn-1': createTurn(turnOverrides),
      'GET /members': createList([
        createMember({ phone: '555-010-0142' }),
        createMember({ user_id: 'user-3', name: 'Ana Ruiz' }),
      ]),
      ...responses,
    },
  });
  await screen.findByText('Vacancy loss');
  return view;
}
