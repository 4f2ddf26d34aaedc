import { useOwnerPhotos } from './useOwnerPhotos';

/** Returns a punch item's photos, including those that are still queued for it or for its walk. */
export function usePunchItemPhotos(item, requestedAt) {
  const walkPhotos = useOwnerPhotos(item.walkId);
  const ownPhotos = useOwnerPhotos(item.id, item.photos, requestedAt);
  return [...walkPhotos.filter(({ id }) => item.walkPhotoIds.includes(id)), ...ownPhotos];
}
