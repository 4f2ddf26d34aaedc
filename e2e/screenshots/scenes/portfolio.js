const { createStaffedOrganization } = require('../organizations');

const newOrganization = { createData: createStaffedOrganization, user: 'pm' };
const getInsightsPath =
  (name) =>
  ({ properties }) =>
    `/properties/${properties[name].id}/insights`;

module.exports = [
  {
    name: 'portfolio',
    user: 'priya',
    path: '/portfolio',
    hasNetworkStates: true,
    sheets: { explanation: ['Average days to ready'] },
  },
  { name: 'portfolio-empty', ...newOrganization, path: '/portfolio' },
  { name: 'insights', user: 'priya', path: getInsightsPath('Harbor View'), hasNetworkStates: true },
  { name: 'insights-empty', ...newOrganization, path: getInsightsPath('Maple Court') },
  { name: 'scorecards', user: 'priya', path: '/scorecards', hasNetworkStates: true },
  { name: 'scorecards-empty', ...newOrganization, path: '/scorecards' },
];
