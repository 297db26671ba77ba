import { describe, expect, test } from 'vitest';
import { createImplementation, PLATFORMS } from './implementations';

describe.each(PLATFORMS)('SharePort on %s', (platform) => {
  test('shareText offers the title and the text', async () => {
    const { ports, controls } = await createImplementation(platform);
    const content = { title: 'Boiler', text: 'Balance €40.00\nFor record keeping only' };
    await ports.share.shareText(content);
    expect(controls.share.sharedTexts).toEqual([content]);
  });

  test('shareFile keeps a file name that contains URL syntax', async () => {
    const { ports, controls, directory } = await createImplementation(platform);
    const name = 'Forlì #2 100%?.csv';
    await ports.files.writeText(`${directory}/${name}`, 'a,b');
    await ports.share.shareFile({ path: `${directory}/${name}`, mimeType: 'text/csv' });
    expect(controls.share.sharedFiles).toMatchObject([
      { name, mimeType: 'text/csv', bytes: Buffer.from('a,b') },
    ]);
  });
});
