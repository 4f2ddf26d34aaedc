const { createEmptyOrganization } = require('../organizations');
const { waitForText } = require('../steps');

const PENDING_INVITE = 'Vendor Paint';

module.exports = [
  {
    name: 'team',
    user: 'priya',
    path: '/team',
    hasNetworkStates: true,
    sheets: { invite: [PENDING_INVITE], revocation: [PENDING_INVITE, 'Revoke invite'] },
  },
  { name: 'team-empty', createData: createEmptyOrganization, user: 'pm', path: '/team' },
  {
    name: 'member',
    user: 'priya',
    path: ({ users }) => `/team/${users.paint.id}`,
    hasNetworkStates: true,
    sheets: { deactivation: ['Deactivate'] },
  },
  { name: 'member-form', user: 'priya', path: ({ users }) => `/team/${users.paint.id}/edit` },
  { name: 'invite', user: 'priya', path: '/invite', hasNetworkStates: true, sheets: { properties: ['Properties:'] } },
  {
    name: 'invite-created',
    leavesChanges: true,
    createData: createEmptyOrganization,
    user: 'pm',
    path: '/invite',
    steps: ['Create invite', waitForText('Invite code')],
  },
];
