/** Returns the button in `scope`, a page or a locator, whose whole name is `name` or matches it. */
function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

module.exports = { getButton };
