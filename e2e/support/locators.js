/** Returns the button in `scope`, a page or a locator, whose whole name is `name` or matches it. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function getBoardColumn(page, stageName) {
  return page.getByRole('group', { name: stageName, exact: true });
}

function getTurnCard(scope, unitNumber) {
  return scope.getByRole('button', { name: `Unit ${unitNumber}` });
}

module.exports = { getBoardColumn, getButton, getTurnCard };
