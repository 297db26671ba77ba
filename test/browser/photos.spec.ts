import { getPhoto } from '../../src/ledger/photos/queries';
import { getPhotoPath } from '../../src/ledger/storage/paths';
import {
  addNote,
  addPhoto,
  fillPhotoLimit,
  NO_IMAGE,
  TEST_JPEG_PATH,
} from '../support/attachments';
import { addEntry, addJob } from '../support/records';
import { listStoredFiles } from './support/browserStorage';
import { setPhotoPermission } from './support/devControls';
import { expect, test } from './support/fixtures';
import { countStoredRows } from './support/storedRows';

async function pickImage(app, buttonName, file = TEST_JPEG_PATH) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles(file);
}

/** Counts images in every directory, so trashed and temporary files count too. */
function expectImageFileCount(page, expectedCount) {
  // Not expect.poll, which fails if the app removes a directory while it is being listed.
  return expect(async () => {
    const paths = await listStoredFiles(page);
    expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(expectedCount);
  }).toPass();
}

async function openPhotosTab(app, seedJob = async () => {}) {
  await app.openWithLedger(async (ledger) => seedJob(ledger, await addJob(ledger)));
  await app.openJob('Boiler repair');
  await app.openTab('Photos');
}

test('acceptance 5: deleting a job removes its entries, note, photo and image file', async ({
  app,
  page,
}) => {
  await openPhotosTab(app, async (ledger, jobId) => {
    await addEntry(ledger, { jobId, type: 'income' });
    await addEntry(ledger, { jobId, type: 'expense' });
    await addNote(ledger, { jobId });
    await addPhoto(ledger, { jobId });
  });
  await expectImageFileCount(page, 1);

  await app.pressButton('More actions');
  await app.pressButton('Delete job');
  await expect(app.getByRole('dialog')).toContainText('2 entries, 1 note and 1 photo');
  await app.pressButton('Delete');
  await expect(app.getByText('No jobs yet.')).toBeVisible();
  await app.pressButton('Dismiss');

  await expectImageFileCount(page, 0);
  expect(await countStoredRows(page)).toEqual({
    clients: 1,
    jobs: 0,
    entries: 0,
    notes: 0,
    photo_refs: 0,
  });
});

test('acceptance 12: with photo permission denied, a caption alone is saved', async ({
  app,
  page,
}) => {
  await openPhotosTab(app);
  await setPhotoPermission(page, false);
  const systemActions = [];
  page.on('dialog', (dialog) => {
    systemActions.push(dialog.message());
    return dialog.accept();
  });

  await app.pressButton('Add photo');
  await app.pressButton('Choose photo');
  await expect(app.getByRole('dialog')).toContainText('not allowed to open your photos');
  await app.pressButton('Open settings');
  await app.fillField('Caption', 'Old valve');
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'No image Old valve')).toBeVisible();
  expect(systemActions).toEqual([expect.stringContaining('system settings')]);
});

test('a picked photo is stored once and survives a reload', async ({ app, page }) => {
  await openPhotosTab(app);
  await app.pressButton('Add photo');
  await pickImage(app, 'Choose photo');
  await expect(app.getByRole('button', 'Remove image')).toBeVisible();
  await app.fillField('Reference label', 'IMG 12');
  await app.pressButton('Save');
  await expect(app.getByRole('button', /IMG 12/)).toBeVisible();
  await expectImageFileCount(page, 1);

  await page.reload();
  await app.openJob('Boiler repair');
  await app.openTab('Photos');

  await expect(app.getByRole('button', /IMG 12/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    240,
  );
});

test('a discarded photo leaves no file', async ({ app, page }) => {
  await openPhotosTab(app);
  await app.pressButton('Add photo');
  await pickImage(app, 'Take photo');
  await expect(app.getByRole('button', 'Remove image')).toBeVisible();
  await expectImageFileCount(page, 1);

  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expectImageFileCount(page, 0);
});

test('the viewer zooms, and pages to each kind of placeholder', async ({ app, page }) => {
  await openPhotosTab(app, async (ledger, jobId) => {
    const { filePath } = await ledger.read(getPhoto, await addPhoto(ledger, { jobId }));
    await ledger.read(({ files, directory }) =>
      files.removePath(getPhotoPath(directory, filePath)),
    );
    await addPhoto(ledger, { jobId, image: NO_IMAGE, caption: 'Paper print' });
    await addPhoto(ledger, { jobId, caption: 'Valve' });
  });
  const getImageBox = () => app.getByRole('img', 'Photo').boundingBox();
  async function swipeForward() {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 4 });
    await page.mouse.up();
  }
  await app.pressButton(/Valve/);
  await expect(app.getByRole('heading', '1 of 3')).toBeVisible();

  await page.mouse.dblclick(200, 400);
  await expect.poll(getImageBox).toMatchObject({ width: expect.closeTo(780, 0) });
  // While zoomed in, a drag pans the image.
  await swipeForward();
  await app.pressButton('Zoom out');
  await expect
    .poll(getImageBox)
    .toMatchObject({ x: expect.closeTo(0, 0), width: expect.closeTo(390, 0) });

  await swipeForward();
  await expect(app.getByText('No image')).toBeVisible();
  await app.pressButton('Next photo');
  await expect(app.getByText('Image file missing')).toBeVisible();
});

test('at the free photo limit, adding a photo opens the Paywall', async ({ app }) => {
  await openPhotosTab(app, fillPhotoLimit);

  await app.pressButton('Add photo');

  await expect(app.getByRole('button', 'Restore purchases')).toBeVisible();
});

test('a receipt moves with its entry and outlives it', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    await addJob(ledger, { title: 'Kitchen' });
    await addJob(ledger, { title: 'Bathroom' });
  });
  await app.openJob('Bathroom');
  await app.pressButton('Add entry');
  await app.fillField('Amount', '18.40');
  await pickImage(app, 'Take photo');
  await expect(app.getByRole('button', 'Remove image')).toBeVisible();
  await app.pressButton('Save');

  await app.pressButton(/€18\.40.*Receipt/);
  await expect(app.getByRole('group', 'Receipt').locator('img')).toHaveJSProperty(
    'naturalWidth',
    240,
  );
  await app.pressButton('Kitchen · Anna Rossi');
  await app.pressButton('Save');
  await app.expectTotals({ Expenses: '€0.00' });
  await app.pressButton('Back');
  await app.openJob('Kitchen');
  await app.pressButton(/€18\.40.*Receipt/);
  await app.pressButton('Delete entry');
  await expect(app.getByRole('dialog')).toContainText('Its receipt stays');
  await app.pressButton('Delete');
  await app.openTab('Photos');

  await expect(app.getByRole('button', 'Photo')).toBeVisible();
});
