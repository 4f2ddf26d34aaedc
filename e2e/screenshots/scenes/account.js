const { createEmail } = require('../../support/api');
const {
  createLapsedOrganization,
  createStaffedOrganization,
  createUserWithoutOrganization,
} = require('../organizations');
const { fillField, waitForText } = require('../steps');

const fillNewEmail = (page) => fillField('E-mail', createEmail())(page);

module.exports = [
  { name: 'sign-in', path: '/' },
  {
    name: 'sign-in-code',
    leavesChanges: true,
    path: '/',
    steps: [fillNewEmail, 'Send code', fillField('6-digit code', '482'), 'Sign in'],
  },
  { name: 'join', createData: createUserWithoutOrganization, user: 'pm', path: '/' },
  {
    name: 'join-new-organization',
    leavesChanges: true,
    createData: createUserWithoutOrganization,
    user: 'pm',
    path: '/',
    steps: ['Create an organization'],
  },
  { name: 'more', user: 'priya', path: '/more' },
  {
    name: 'account',
    user: 'priya',
    path: '/account',
    hasNetworkStates: true,
    sheets: { profile: ['Edit profile'], join: ['Join another'], deletion: ['Delete account'] },
  },
  { name: 'subscription', user: 'priya', path: '/subscription', hasNetworkStates: true },
  { name: 'subscription-lapsed', createData: createLapsedOrganization, user: 'vendor', path: '/subscription' },
  { name: 'subscription-banner', createData: createLapsedOrganization, user: 'vendor', path: '/account' },
  {
    name: 'subscription-prompt',
    leavesChanges: true,
    createData: createLapsedOrganization,
    user: 'pm',
    path: '/invite',
    steps: ['Create invite', waitForText('Start plan')],
  },
  { name: 'export', user: 'priya', path: '/export', hasNetworkStates: true },
  { name: 'inbox', user: 'dana', path: '/inbox', hasNetworkStates: true },
  { name: 'inbox-empty', createData: createStaffedOrganization, user: 'vendor', path: '/inbox' },
];
