import { useState } from 'react';
import { useLedger, useLocalization, usePorts } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask, type Task } from '../../hooks/useTask';
import { describeError } from '../../i18n/errorText';
import { throwIfAborted, type TaskOptions } from '../../values/task';
import type { DocumentServices, SharedContent } from './documents/prepareDocuments';

// Most content is ready sooner, and a progress dialog would only flash.
const PROGRESS_DELAY_MS = 200;

/** Resolves to null if there is nothing to share. */
type PrepareContent = (
  services: DocumentServices,
  options: TaskOptions,
) => Promise<SharedContent | null>;

/** Prepares content as a cancellable task, then opens the share sheet. Shows any failure. */
export function useShareTask() {
  const services = { ledger: useLedger(), ports: usePorts(), localization: useLocalization() };
  const { showError } = useFeedback();
  const task = useTask();
  const [showsProgress, setShowsProgress] = useState(false);

  async function prepareAndShare(prepareContent: PrepareContent, options: TaskOptions) {
    const timer = setTimeout(() => setShowsProgress(true), PROGRESS_DELAY_MS);
    const content = await prepareContent(services, options).finally(() => {
      clearTimeout(timer);
      setShowsProgress(false);
    });
    throwIfAborted(options.signal);
    if (content === null) return;
    const { share } = services.ports;
    await ('text' in content ? share.shareText(content) : share.shareFile(content));
  }

  function shareContent(prepareContent: PrepareContent): void {
    task
      .runTask((options) => prepareAndShare(prepareContent, options))
      .catch((error: unknown) =>
        showError(describeError(services.localization.t, error, 'actionFailed')),
      );
  }

  const visibleTask: Task = { ...task, progress: showsProgress ? task.progress : null };
  return { task: visibleTask, shareContent };
}
