import { createI18n } from '../../i18n';
import { createMember } from '../../test/factories';
import { createInvite } from '../../test/teamFactories';
import { listTeamRows } from './teamRows';

const MEMBERS = [
  createMember({ user_id: 'user-2', name: 'José Peña' }),
  createMember({ user_id: 'user-3', name: 'Metro Floors', role: 'vendor', trades: ['carpet', 'cleaning'] }),
  createMember({ user_id: 'user-4', name: 'Kim Lee', active: false }),
];

function listLabels(filters) {
  const options = { members: MEMBERS, invites: [createInvite()], role: null, searchText: '', ...filters };
  return listTeamRows(createI18n('en').t, options).map(({ title, record }) => title ?? record.name ?? record.code);
}

it('lists invites, then members by role, then deactivated members', () => {
  expect(listLabels()).toEqual([
    'Pending invites · 1',
    'K7QM2XPD',
    'Technicians · 1',
    'José Peña',
    'Vendors · 1',
    'Metro Floors',
    'Deactivated · 1',
    'Kim Lee',
  ]);
});

it('lists a vendor under each of its trades', () => {
  expect(listLabels({ role: 'vendor', invites: [] })).toEqual([
    'Cleaning · 1',
    'Metro Floors',
    'Carpet · 1',
    'Metro Floors',
  ]);
});

it.each([
  ['jose pena', ['Technicians · 1', 'José Peña']],
  ['carpet', ['Vendors · 1', 'Metro Floors']],
])('searches for "%s"', (searchText, expected) => {
  expect(listLabels({ searchText })).toEqual(expected);
});
