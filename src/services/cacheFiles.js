import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export function createCacheFiles() {
  return {
    /** Deletes the photos that the user viewed and the files that they shared. */
    async deleteAll() {
      const directory = getExportDirectory();
      if (directory.exists) {
        directory.delete();
      }
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}

/** Returns the location of a download or a PDF. It outlives the share sheet, because the receiving app may read it later. */
export function prepareExportFile(fileName) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Deletes a picker's temporary copy. A `uri` outside the cache directory is the user's own file, and stays. */
export function deleteCacheFile(uri) {
  if (uri.startsWith(Paths.cache.uri) && new File(uri).exists) {
    new File(uri).delete();
  }
}
