/** Returns a counter whose `tap(locator)` clicks the locator and increments `count`. */
function createTapCounter() {
  const counter = {
    count: 0,
    async tap(locator) {
      await locator.click();
      counter.count += 1;
    },
  };
  return counter;
}

module.exports = { createTapCounter };
