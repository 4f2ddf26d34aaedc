/** Returns properties or units in their order, with the archived ones moved to the end. */
export function sortArchivedLast(items) {
  return [...items.filter(({ archived }) => !archived), ...items.filter(({ archived }) => archived)];
}
