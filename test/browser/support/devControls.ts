import { readFileSync } from 'node:fs';

// Call these once the app is open. At phone size the panel is hidden, hence `force`.

/** `mode` is one of STORE_MODES in dev/purchases/storeState.ts. */
export async function setStoreMode(page, mode) {
  await page.locator('#panel [name=storeMode]').selectOption(mode, { force: true });
}

export async function setPhotoPermission(page, isGranted) {
  await page
    .locator('#panel [name=photoPermission]')
    .selectOption(isGranted ? 'granted' : 'denied', { force: true });
}

/** Erases the app's files and waits for the restart. Purchases stay in the local store. */
export async function reinstallApp(page) {
  const button = page.locator('#panel button', { hasText: 'Reinstall' });
  await button.waitFor({ state: 'attached' });
  page.once('dialog', (dialog) => dialog.accept());
  await Promise.all([page.waitForEvent('load'), button.dispatchEvent('click')]);
  await button.waitFor({ state: 'attached' });
}

/** Returns the text that the app has shared, and closes its dialog. */
export async function readSharedText(page) {
  const dialog = page.getByRole('dialog', { name: 'Shared text' });
  const text = await dialog.locator('pre').textContent();
  await dialog.getByRole('button', { name: 'Close' }).click();
  return text;
}

/** Runs `action` and returns the file that it shares or saves. */
export async function captureDownload(page, action) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: readFileSync(path) };
}
