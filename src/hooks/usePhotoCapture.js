import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import PhotoSourceSheet from '../components/photo/PhotoSourceSheet';
import { deleteDraft, readDraft, writeDraft } from '../store/drafts';
import { showToast } from '../utils/toast';
import { useServices } from './useServices';

const REQUEST_DRAFT_KEY = 'photoCapture';
const DEFAULT_LIMIT = 20;

/**
 * Takes or chooses photos, stores them on the phone and calls `onCapture(photos, context)`, unless the user
 * cancels. The caller renders `sheet`, and queues each photo or deletes it with `photoFiles.deletePhoto`.
 *
 * - `addPhotos(context, limit)` asks whether to use the camera or the library.
 * - `takePhoto(context, limit)` opens the camera. Without permission it offers the library and the settings.
 * - `choosePhotos(context, limit)` opens the library.
 *
 * When Android ends the process while a picker is open, its result goes to the next caller that mounts with the
 * same `captureKey`, with the same `context`. Mount the hook only once `onCapture` can handle that.
 *
 * @param {string} captureKey Identifies the caller across restarts, such as `walk/${turnId}`.
 * @param {(photos: import('../offline/mutationTypes/photo').LocalPhoto[], context: any) => unknown} onCapture
 *   `context` is any JSON value.
 */
export function usePhotoCapture(captureKey, onCapture) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { camera, photoFiles } = useServices();
  const [prompt, setPrompt] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const isRunningRef = useRef(false);
  // A picker stays open across renders, and its result belongs to the latest callback.
  const onCaptureRef = useRef(onCapture);
  useEffect(() => {
    onCaptureRef.current = onCapture;
  });

  const showFailure = () => showToast(t('photo.saveFailed'), 'error');

  /** Stores one image at a time, which bounds the memory. An unreadable image does not affect the others. */
  async function deliverImages(images, { context, limit }) {
    setIsSaving(true);
    const photos = [];
    for (const { uri, takenAt } of images.slice(0, limit)) {
      const id = randomUUID();
      const fileName = `${id}.jpg`;
      try {
        photos.push({ id, fileName, takenAt, ...(await photoFiles.savePhoto(uri, fileName)) });
      } catch {
        showFailure();
      }
    }
    setIsSaving(false);
    if (images.length > limit) {
      showToast(t('photo.overLimit', { count: images.length - limit }), 'error');
    }
    if (photos.length > 0) {
      await onCaptureRef.current(photos, context);
    }
    await dispatch(deleteDraft(REQUEST_DRAFT_KEY));
  }

  async function runPicker(openPicker, request) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await dispatch(writeDraft(REQUEST_DRAFT_KEY, { captureKey, ...request }));
      // iOS dismisses a picker together with the sheet below it, so the sheet closes afterwards.
      const images = await openPicker().finally(() => setPrompt(null));
      await deliverImages(images, request);
    } catch {
      showFailure();
    } finally {
      isRunningRef.current = false;
    }
  }

  const choosePhotos = (context, limit = DEFAULT_LIMIT) =>
    runPicker(() => camera.choosePhotos(limit), { context, limit });

  async function takePhoto(context, limit = DEFAULT_LIMIT) {
    if (await camera.requestPermission()) {
      await runPicker(camera.takePhoto, { context, limit });
    } else {
      setPrompt({ context, limit, isCameraDenied: true });
    }
  }

  const recoverCapture = useEffectEvent(async (request) => {
    try {
      const images = await camera.getPendingImages();
      if (images.length > 0) {
        await deliverImages(images, request);
      }
    } catch {
      showFailure();
    }
  });

  useEffect(() => {
    dispatch(readDraft(REQUEST_DRAFT_KEY)).then(
      (request) => request?.captureKey === captureKey && recoverCapture(request),
    );
  }, [captureKey, dispatch]);

  return {
    addPhotos: (context, limit = DEFAULT_LIMIT) => setPrompt({ context, limit, isCameraDenied: false }),
    takePhoto,
    choosePhotos,
    isSaving,
    sheet: prompt && (
      <PhotoSourceSheet
        isCameraDenied={prompt.isCameraDenied}
        onTakePhoto={() => takePhoto(prompt.context, prompt.limit)}
        onChoosePhotos={() => choosePhotos(prompt.context, prompt.limit)}
        onClose={() => setPrompt(null)}
      />
    ),
  };
}
