import type { SharePort } from '../../../src/ports/share';
import { downloadFile } from './fileTransfer';

function createTextElement(tagName: 'h2' | 'pre' | 'button', textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent, dir: 'auto' });
}

function showSharedText({ title, text }: { title: string; text: string }): Promise<void> {
  const dialog = document.createElement('dialog');
  dialog.id = 'shared-text';
  dialog.ariaLabel = 'Shared text';
  const closeButton = createTextElement('button', 'Close');
  closeButton.addEventListener('click', () => dialog.close());
  dialog.append(createTextElement('h2', title), createTextElement('pre', text), closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

export const browserShare: SharePort = { shareText: showSharedText, shareFile: downloadFile };
