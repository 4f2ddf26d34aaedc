const { createBlockedOrganization, createEmptyOrganization } = require('../organizations');
const { fillField, selectTab, waitForText } = require('../steps');

const newBoard = { createData: createEmptyOrganization, user: 'pm', path: '/board' };
const newSchedule = { ...newBoard, path: '/schedule' };

module.exports = [
  {
    name: 'board',
    user: 'dana',
    path: '/board',
    steps: [selectTab('In progress')],
    hasNetworkStates: true,
    sheets: { filters: ['Filter and sort'], property: ['Property:'] },
  },
  {
    name: 'board-no-match',
    user: 'dana',
    path: '/board',
    steps: ['Search', fillField('Unit number', '9999'), waitForText('No turns match')],
  },
  { name: 'board-empty', ...newBoard, sheets: { setup: ['Add a property'] } },
  {
    name: 'unit-history',
    user: 'dana',
    path: ({ turns }) => `/units/${turns[204].unit_id}/history?unitNumber=204`,
    hasNetworkStates: true,
  },
  {
    name: 'schedule-blocking',
    user: 'dana',
    path: '/schedule',
    hasNetworkStates: true,
    sheets: { filters: ['Filter work'] },
  },
  {
    name: 'schedule-blocker',
    createData: createBlockedOrganization,
    user: 'sm',
    path: '/schedule',
    sheets: { reassign: ['Reassign'], 'clear-blocker': ['Clear blocker'] },
  },
  { name: 'schedule-day', user: 'dana', path: '/schedule', steps: [selectTab('Day')] },
  { name: 'schedule-week', user: 'dana', path: '/schedule', steps: [selectTab('Week')] },
  { name: 'schedule-blocking-empty', ...newSchedule },
  { name: 'schedule-day-empty', ...newSchedule, steps: [selectTab('Day')] },
  { name: 'schedule-week-empty', ...newSchedule, steps: [selectTab('Week')] },
];
