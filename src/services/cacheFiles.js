import { File, Paths } from 'expo-file-system';

/** Deletes a picker's temporary copy. A `uri` outside the cache directory is the user's own file, and stays. */
export function deleteCacheFile(uri) {
  if (uri.startsWith(Paths.cache.uri) && new File(uri).exists) {
    new File(uri).delete();
  }
}
