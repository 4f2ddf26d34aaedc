/** Returns a function that runs async operations one at a time, in the order of its calls. */
export function createSerialExecutor() {
  let previousOperation = Promise.resolve();

  return function runSerially(operation) {
    const result = previousOperation.then(() => operation());
    previousOperation = Promise.allSettled([result]);
    return result;
  };
}
