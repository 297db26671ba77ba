import { useEffect, useEffectEvent } from 'react';
import { useLocalization, usePorts } from '../hooks/contexts';
import { useFeedback } from '../hooks/useFeedback';
import { LAYOUT_DIRECTION } from '../ui/layoutDirection';

/** Stores the language's direction, and offers a restart if the running layout has the other one. */
export function useDirectionSync(): void {
  const { device } = usePorts();
  const { t, locale } = useLocalization();
  const { askConfirmation } = useFeedback();
  const { direction } = locale.language;

  const offerRestart = useEffectEvent(async () => {
    const isConfirmed = await askConfirmation({
      title: t('restart.title'),
      message: t('restart.message'),
      confirmLabel: t('restart.now'),
      dismissLabel: t('restart.later'),
    });
    if (isConfirmed) device.restartApp();
  });

  useEffect(() => {
    device.setLayoutDirection(direction);
    if (direction !== LAYOUT_DIRECTION) void offerRestart();
  }, [device, direction]);
}
