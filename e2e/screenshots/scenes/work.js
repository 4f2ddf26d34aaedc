const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../../dev/scripts/environment');
const { getButton } = require('../../support/locators');
const { createStaffedOrganization } = require('../organizations');
const { disconnectPage, fillField, pressControl, waitUntilToastCloses } = require('../steps');

const getTaskPath =
  (unitNumber, trade) =>
  ({ turns }) =>
    `/tasks/${turns[unitNumber].tasks.find((task) => task.trade === trade).id}`;

function getWalkPath({ turns }) {
  const { id, unit_number: unitNumber, floor_plan: floorPlan, property_id: propertyId } = turns[420];
  return `/walk/${id}?${new URLSearchParams({ unitNumber, floorPlan, propertyId })}`;
}

async function chooseSinkPhoto(page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from library').click(),
  ]);
  await fileChooser.setFiles(path.join(ROOT_DIRECTORY, 'dev/demo/photos/sink-leak.jpg'));
  await getButton(page, 'Photo 1').waitFor();
}

const rejectPunchItemChanges = (page) =>
  page.route('**/punch-items/*', (route) =>
    route.fulfill({ status: 409, json: { code: 'task_updated', field_errors: [] } }),
  );

const punchItemTask = { user: 'luis', path: getTaskPath(312, 'maintenance'), leavesChanges: true };
const tickPunchItem = pressControl('checkbox', 'Re-caulk tub');
const rateKitchen = [
  'Rest is good',
  pressControl('radio', 'Refrigerator: Good'),
  pressControl('radio', 'Sink and faucet: Replace'),
  fillField('Note: Sink and faucet', 'Leaks at the base. Cabinet floor is wet.'),
  'Add photo: Sink and faucet',
  chooseSinkPhoto,
];

module.exports = [
  { name: 'my-work', user: 'luis', path: '/my-work', hasNetworkStates: true },
  { name: 'my-work-empty', createData: createStaffedOrganization, user: 'vendor', path: '/my-work' },
  {
    name: 'task',
    user: 'luis',
    path: getTaskPath(312, 'maintenance'),
    hasNetworkStates: true,
    sheets: { finish: ['Finish'], problem: ['Report a problem'], 'photo-source': ['Add photo'] },
  },
  { name: 'task-assigned', user: 'paint', path: getTaskPath(301, 'paint'), sheets: { decline: ['Decline'] } },
  { name: 'task-inspection', user: 'dana', path: getTaskPath(903, 'inspection'), sheets: { failure: ['Fail'] } },
  {
    name: 'task-as-manager',
    user: 'dana',
    path: getTaskPath(608, 'maintenance'),
    sheets: { 'record-status': ['Record status'] },
  },
  { name: 'task-finished', user: 'paint', path: getTaskPath(1108, 'paint') },
  { name: 'task-no-access', user: 'paint', path: getTaskPath(204, 'carpet') },
  {
    name: 'task-before-move-out',
    leavesChanges: true,
    user: 'paint',
    path: getTaskPath(301, 'paint'),
    steps: [disconnectPage, 'Accept'],
    sheets: { 'early-start': ['Start'] },
  },
  {
    name: 'walk',
    leavesChanges: true,
    user: 'luis',
    path: getWalkPath,
    steps: rateKitchen,
    sheets: {
      menu: ['Walk options'],
      'add-room': ['Walk options', 'Add a room'],
      'remove-room': ['Walk options', 'Remove Kitchen'],
      review: ['Walk options', 'Review and save'],
      discard: ['Walk options', 'Discard walk'],
      trade: ['Trade:'],
    },
  },
  {
    name: 'sync',
    ...punchItemTask,
    steps: [disconnectPage, tickPunchItem, 'Offline'],
  },
  {
    name: 'sync-rejected',
    ...punchItemTask,
    steps: [rejectPunchItemChanges, tickPunchItem, '1 change needs', waitUntilToastCloses],
    sheets: { dismissal: ['Dismiss'] },
  },
  {
    name: 'sync-sign-out',
    ...punchItemTask,
    steps: [disconnectPage, tickPunchItem, 'Back', 'Account'],
    sheets: { warning: ['Sign out'] },
  },
  { name: 'sync-empty', user: 'luis', path: '/sync' },
];
