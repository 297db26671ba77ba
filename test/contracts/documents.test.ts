import { describe, expect, test } from 'vitest';
import { createImplementation, PLATFORMS } from './implementations';

const FILE_NAME = 'Forlì #2.csv';
const PICK_OPTIONS = { maxByteCount: 3 };

/** Creates a file with `content`, which the user picks in the next dialog. */
async function setUpDocument(platform, content) {
  const { ports, controls, doubles, directory } = await createImplementation(platform);
  const file = { path: `${directory}/${FILE_NAME}`, mimeType: 'text/csv' };
  await ports.files.writeText(file.path, content);
  controls.documents.queueDocument(file.path);
  return { ...ports, file, user: controls.documents, picker: doubles?.documentPicker };
}

describe.each(PLATFORMS)('DocumentPort on %s', (platform) => {
  test.each(['a,b', ''])('pickDocument copies %j into the cache directory', async (content) => {
    const { documents, files } = await setUpDocument(platform, content);
    const { path, ...result } = await documents.pickDocument(PICK_OPTIONS);
    expect(result).toEqual({ outcome: 'picked', fileName: FILE_NAME, byteCount: content.length });
    expect(path).toContain(`${files.cacheDirectory}/`);
    expect(await files.readText(path)).toBe(content);
  });

  test('pickDocument refuses a file above maxByteCount', async () => {
    const { documents } = await setUpDocument(platform, 'a,bc');
    expect(await documents.pickDocument(PICK_OPTIONS)).toEqual({
      outcome: 'tooLarge',
      byteCount: 4,
    });
  });

  test('pickDocument resolves when the user cancels', async () => {
    const { ports } = await createImplementation(platform);
    expect(await ports.documents.pickDocument(PICK_OPTIONS)).toEqual({ outcome: 'cancelled' });
  });

  test('saveDocument saves a copy under the same name', async () => {
    const { documents, files, file, user } = await setUpDocument(platform, 'a,b');
    expect(await documents.saveDocument(file)).toBe('saved');
    expect(user.savedDocuments).toMatchObject([{ name: FILE_NAME, mimeType: 'text/csv' }]);
    expect(await files.exists(file.path)).toBe(true);
  });

  test('saveDocument resolves when the user cancels', async () => {
    const { documents, file, user } = await setUpDocument(platform, 'a,b');
    user.saveOutcome = 'cancelled';
    expect(await documents.saveDocument(file)).toBe('cancelled');
  });
});

describe('document adapter on android', () => {
  test('applies maxByteCount to a document of unknown size', async () => {
    const { documents, files, picker } = await setUpDocument('android', 'a,bc');
    picker.provider.reportsSize = false;
    expect(await documents.pickDocument(PICK_OPTIONS)).toEqual({
      outcome: 'tooLarge',
      byteCount: 4,
    });
    expect(await files.listDirectory(files.cacheDirectory)).toEqual([]);
  });

  test('rejects if keepLocalCopy resolves with an error', async () => {
    const { documents, picker } = await setUpDocument('android', 'a,b');
    picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'EIO' }]);
    await expect(documents.pickDocument(PICK_OPTIONS)).rejects.toThrow('EIO');
  });

  test('rejects if saveDocuments resolves with an error', async () => {
    const { documents, file, picker } = await setUpDocument('android', 'a,b');
    picker.saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);
    await expect(documents.saveDocument(file)).rejects.toThrow('No output stream');
  });
});
