import { describe, expect, test } from 'vitest';
import { createImplementation, PLATFORMS } from './implementations';

const STATEMENT = { html: '<p>First</p>', baseName: 'Statement Rossi', paperSize: 'A4' };

describe.each(PLATFORMS)('PdfPort on %s', (platform) => {
  test('names the file after baseName, in the cache directory', async () => {
    const { ports } = await createImplementation(platform);
    expect(await ports.pdf.renderPdf(STATEMENT)).toEqual({
      path: `${ports.files.cacheDirectory}/Statement Rossi.pdf`,
      mimeType: 'application/pdf',
    });
  });

  test('replaces an earlier file of the same name', async () => {
    const { ports } = await createImplementation(platform);
    await ports.pdf.renderPdf(STATEMENT);
    const { path } = await ports.pdf.renderPdf({ ...STATEMENT, html: '<p>Second</p>' });
    expect(await ports.files.readText(path)).toContain('Second');
  });

  test('completes concurrent calls', async () => {
    const { ports } = await createImplementation(platform);
    const results = await Promise.all(
      ['a', 'b'].map((name) => ports.pdf.renderPdf({ ...STATEMENT, html: name, baseName: name })),
    );
    const contents = await Promise.all(results.map(({ path }) => ports.files.readText(path)));
    expect(contents).toEqual(['a', 'b']);
  });
});

test.each([
  ['A4', { width: 595, height: 842 }],
  ['Letter', { width: 612, height: 792 }],
])('the PDF adapter requests white %s paper', async (paperSize, dimensions) => {
  const { ports, doubles } = await createImplementation('ios');
  await ports.pdf.renderPdf({ ...STATEMENT, paperSize });
  expect(doubles.pdf.generatePDF.mock.lastCall).toMatchObject([
    { ...dimensions, bgColor: '#FFFFFF' },
  ]);
});
