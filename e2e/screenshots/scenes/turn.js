const { createBlockedOrganization } = require('../organizations');
const { fillField, selectTab, waitForText, waitUntilToastCloses } = require('../steps');

const MENU = 'Turn actions';

const openTurn = (unitNumber) => ({ user: 'dana', path: ({ turns }) => `/turns/${turns[unitNumber].id}` });

module.exports = [
  {
    name: 'turn',
    ...openTurn(1108),
    hasNetworkStates: true,
    sheets: {
      menu: [MENU],
      'mark-ready': [MENU, 'Mark ready'],
      rollback: [MENU, 'Roll back'],
      'set-blocker': [MENU, 'Set blocker'],
      reschedule: [MENU, 'Move dates'],
      holdover: [MENU, 'Resident is still here'],
      rent: [MENU, 'Correct rent'],
      cancellation: [MENU, 'Cancel turn'],
      deadline: ['Deadline'],
      'lease-date': ['Lease date'],
    },
  },
  {
    name: 'turn-overdue',
    ...openTurn(204),
    sheets: {
      task: ['Carpet'],
      'task-due-date': ['Carpet', 'Reschedule'],
      'task-scope': ['Carpet', 'Edit scope'],
      'task-withdrawal': ['Carpet', 'Withdraw task'],
      'task-reopening': ['Maintenance', 'Reopen task'],
      'add-task': ['Add task'],
    },
  },
  {
    name: 'turn-blocked',
    ...openTurn(133),
    steps: [selectTab('Punch')],
    sheets: { 'clear-blocker': ['Clear blocker'] },
  },
  { name: 'turn-ready', ...openTurn(508), steps: [selectTab('Walks')] },
  { name: 'turn-activity', ...openTurn(1108), steps: [selectTab('Activity')], sheets: { note: ['Add note'] } },
  {
    name: 'turn-punch',
    ...openTurn(312),
    steps: [selectTab('Punch')],
    sheets: { item: ['Replace kitchen faucet'], 'add-item': ['Add punch item'] },
  },
  {
    name: 'turn-own-note',
    leavesChanges: true,
    createData: createBlockedOrganization,
    user: 'sm',
    path: '/schedule',
    steps: [
      'Unit 204',
      selectTab('Activity'),
      'Add note',
      fillField('Note', 'The locksmith comes at 2.'),
      'Save note',
      waitForText('Note added'),
      waitUntilToastCloses,
    ],
    sheets: { deletion: ['Delete note'] },
  },
  { name: 'turn-no-access', ...openTurn(204), user: 'marcus' },
  {
    name: 'walk-record',
    user: 'dana',
    path: ({ turns, walk }) => `/turns/${turns[312].id}/walks/${walk.id}`,
    hasNetworkStates: true,
    sheets: { photo: ['Photo 1'] },
  },
];
