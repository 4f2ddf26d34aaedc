const { test, expect } = require('./screenshots/fixtures');
const { SCENES } = require('./screenshots/scenes');
const { getActiveLayer } = require('./screenshots/steps');

const AXE_PATH = require.resolve('axe-core/axe.min.js');
const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=tab], [role=radio], [role=checkbox]';

for (const scene of SCENES) {
  test(`${scene.name} is accessible`, async ({ visitScene }) => {
    await visitScene(scene, async (page, view) => {
      expect.soft(await listViolations(page), `axe violations in ${view.name}`).toEqual([]);
      expect.soft(await listSmallTargets(page), `small touch targets in ${view.name}`).toEqual([]);
    });
  });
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
