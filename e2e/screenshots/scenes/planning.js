const { createEmptyOrganization } = require('../organizations');
const { pressControl } = require('../steps');

const chooseUnits = ['Units:', pressControl('checkbox', 'Unit 101'), pressControl('checkbox', 'Unit 103'), 'Done'];

module.exports = [
  {
    name: 'schedule-turn',
    leavesChanges: true,
    user: 'dana',
    path: '/schedule-turn',
    steps: chooseUnits,
    hasNetworkStates: true,
    sheets: {
      units: ['Units:'],
      date: ['Move-out:'],
      assignee: ['Maintenance Luis'],
      task: ['Edit Maintenance'],
      'add-task': ['Add task'],
      discard: ['Close'],
    },
  },
  { name: 'schedule-turn-empty', createData: createEmptyOrganization, user: 'pm', path: '/schedule-turn' },
  { name: 'templates', user: 'priya', path: '/templates', hasNetworkStates: true },
  {
    name: 'template-form',
    user: 'priya',
    path: '/templates',
    steps: ['Standard turn'],
    sheets: { task: ['Cleaning'], deletion: ['Delete template'] },
  },
  {
    name: 'property-scheduling',
    user: 'priya',
    path: ({ properties }) => `/properties/${properties['Maple Court'].id}/scheduling`,
    hasNetworkStates: true,
    sheets: { 'non-working-dates': ['Days off'] },
  },
];
