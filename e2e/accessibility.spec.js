const { test, expect } = require('./screenshots/fixtures');
const { SCENES } = require('./screenshots/scenes');
const { getActiveLayer } = require('./screenshots/steps');

const AXE_PATH = require.resolve('axe-core/axe.min.js');
const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox]';

for (const scenes of groupScenesByPage(SCENES)) {
  test(`accessibility of ${scenes.map(({ name }) => name).join(', ')}`, async ({ visitScenes }) => {
    test.slow();
    await visitScenes(scenes, async (page, view) => {
      expect.soft(await listViolations(page), `axe violations in ${view.name}`).toEqual([]);
      expect.soft(await listSmallTargets(page), `small touch targets in ${view.name}`).toEqual([]);
    });
  });
}

/** Loading the app costs more than checking a scene, so the scenes of one user share a page. */
function groupScenesByPage(scenes) {
  const groups = [];
  for (const scene of scenes.toSorted((a, b) => getVisitOrder(a) - getVisitOrder(b))) {
    const canPrecede = ({ createData, user, leavesChanges }) =>
      createData === scene.createData && user === scene.user && !leavesChanges;
    const group = groups.find((groupScenes) => groupScenes.every(canPrecede));
    if (group) {
      group.push(scene);
    } else {
      groups.push([scene]);
    }
  }
  return groups;
}

function getVisitOrder({ hasNetworkStates, leavesChanges }) {
  if (leavesChanges) {
    return 2;
  }
  return hasNetworkStates ? 0 : 1;
}

async function listViolations(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ path: AXE_PATH });
  }
  const violations = await getActiveLayer(page).evaluate(
    async (layer) => (await window.axe.run(layer, { resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

async function listSmallTargets(page) {
  const targets = await getActiveLayer(page)
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}
