import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getDownloadHeaders } from '../store/downloads';
import { selectIsOnline } from '../store/slices/connectionSlice';
import { useServices } from './useServices';

/**
 * Returns the expo-image source of a photo on the phone or on the server, or null until it is known.
 *
 * @param {'file' | 'thumbnail'} variant
 */
export function usePhotoSource({ id, fileName }, variant) {
  const dispatch = useDispatch();
  const { apiUrl, photoFiles } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [source, setSource] = useState(null);

  useEffect(() => {
    async function resolveSource() {
      if (fileName) {
        return { uri: await photoFiles.getUri(fileName) };
      }
      const uri = `${apiUrl}/photos/${id}/${variant}`;
      // Without a token the image can still come from the disk cache.
      const headers = isOnline ? await dispatch(getDownloadHeaders()).catch(() => ({})) : {};
      return { uri, headers, cacheKey: uri };
    }

    let isCurrent = true;
    resolveSource().then((nextSource) => {
      if (isCurrent) {
        // A new source loads again. That is the retry on reconnection, but offline it would lose a loaded image.
        setSource((previousSource) =>
          !isOnline && previousSource?.uri === nextSource.uri ? previousSource : nextSource,
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [id, fileName, variant, isOnline, apiUrl, photoFiles, dispatch]);

  return source;
}
