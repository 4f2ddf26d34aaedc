const { addDays } = require('../../support/api');
const { createEmptyOrganization, createStaffedOrganization } = require('../organizations');
const { fillField, selectTab, waitForText } = require('../steps');

const MOVE_OUT_DATE = addDays(new Date().toISOString().slice(0, 10), 14);
const RENT_ROLL = `Property,Unit,Floor plan,Market rent,Status,Move-out
Birch Commons,101,1 bd / 1 ba,1460,Notice,${MOVE_OUT_DATE}
Birch Commons,102,2 bd / 2 ba,1725,Occupied,
Birch Commons,103,Studio,call,Occupied,`;

const getPropertyPath = ({ properties }) => `/properties/${properties['Maple Court'].id}`;
const newImport = { createData: createStaffedOrganization, user: 'pm', path: '/import' };
const previewRentRoll = [
  'Paste rows',
  fillField('Rows from a spreadsheet', RENT_ROLL),
  'Preview rows',
  waitForText('Review import'),
];

module.exports = [
  { name: 'properties', user: 'priya', path: '/properties', hasNetworkStates: true },
  { name: 'properties-empty', createData: createEmptyOrganization, user: 'pm', path: '/properties' },
  {
    name: 'property',
    user: 'priya',
    path: getPropertyPath,
    hasNetworkStates: true,
    sheets: {
      menu: ['Property actions'],
      'add-units': ['Add units', selectTab('A range')],
      unit: ['Unit 101'],
      'edit-unit': ['Unit 101', 'Edit unit'],
      'delete-unit': ['Unit 101', 'Delete'],
    },
  },
  {
    name: 'property-empty',
    createData: createStaffedOrganization,
    user: 'pm',
    path: getPropertyPath,
    sheets: { archive: ['Property actions', 'Archive'] },
  },
  { name: 'property-form', user: 'priya', path: '/property-form', steps: ['Save property'] },
  { name: 'import', user: 'priya', path: '/import', sheets: { paste: ['Paste rows'] } },
  {
    name: 'import-review',
    leavesChanges: true,
    ...newImport,
    steps: previewRentRoll,
    sheets: { columns: ['Columns used'], units: ['Units in the file'], property: ['Birch Commons'] },
  },
  {
    name: 'import-result',
    leavesChanges: true,
    ...newImport,
    steps: [...previewRentRoll, 'Import 2 units', waitForText('Import finished')],
  },
];
