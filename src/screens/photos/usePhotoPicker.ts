import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { isStorageFullError } from '../../ledger/storage/storageErrors';
import type { PhotoSource } from '../../ports/photoPicker';

/**
 * Returns a function that opens the camera or the library and explains any failure. The file
 * passed to `onPick` is temporary: it is removed when the calling component unmounts.
 */
export function usePhotoPicker(onPick: (path: string) => void) {
  const { t } = useTranslation();
  const { photoPicker, device } = usePorts();
  const { askConfirmation, showError } = useFeedback();
  const isPickerOpen = useRef(false);
  const hasTemporaryFiles = useRef(false);

  useEffect(
    () => () => {
      // If this fails, the next launch removes the files.
      if (hasTemporaryFiles.current) photoPicker.removeTemporaryFiles().catch(() => undefined);
    },
    [photoPicker],
  );

  async function offerSystemSettings(source: PhotoSource) {
    const isAccepted = await askConfirmation({
      title: t(`photos.denied.${source}`),
      message: t('photos.denied.message'),
      confirmLabel: t('photos.denied.openSettings'),
      dismissLabel: t('common.close'),
    });
    if (isAccepted) await device.openSystemSettings().catch(() => showError(t('contact.noApp')));
  }

  async function pickPhoto(source: PhotoSource) {
    if (isPickerOpen.current) return;
    isPickerOpen.current = true;
    hasTemporaryFiles.current = true;
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.outcome === 'picked') onPick(result.path);
      if (result.outcome === 'denied') await offerSystemSettings(source);
      if (result.outcome === 'unavailable') showError(t('photos.unavailable'));
    } catch (error) {
      showError(isStorageFullError(error) ? t('errors.storageFull') : t('photos.unreadable'));
    } finally {
      isPickerOpen.current = false;
    }
  }

  return (source: PhotoSource) => void pickPhoto(source);
}
