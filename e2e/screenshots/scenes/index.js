/**
 * @typedef {object} Scene One screen with one set of data.
 * @property {string} name
 * @property {Function} [createData] A function of organizations.js. The default is the demo, which scenes share and must not change.
 * @property {string} [user] A key of the data's `users`. Without it, nobody is signed in.
 * @property {string | Function} path A function receives the data.
 * @property {Array} [steps] What to do after loading; see runSteps.
 * @property {Record<string, Array>} [sheets] The steps that open each sheet.
 * @property {boolean} [leavesChanges] Its steps leave a record, a draft or an edited form, so no scene can follow on its page.
 * @property {boolean} [hasNetworkStates] Adds the loading, error and offline states.
 */

/** @type {Scene[]} */
const SCENES = [
  ...require('./account'),
  ...require('./board'),
  ...require('./planning'),
  ...require('./portfolio'),
  ...require('./properties'),
  ...require('./team'),
  ...require('./turn'),
  ...require('./work'),
];

module.exports = { SCENES };
