/** A photo without a `phase` counts as before. */
export function groupPhotosByPhase(photos) {
  return {
    before: photos.filter(({ phase }) => phase !== 'after'),
    after: photos.filter(({ phase }) => phase === 'after'),
  };
}
