import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createTemporaryDirectory } from '../support/testLedger';

function runPreviewCommand(kind, content) {
  const path = `${createTemporaryDirectory()}/input.csv`;
  writeFileSync(path, content);
  return spawnSync('npm', ['run', '-s', 'import:preview', '--', kind, path], { encoding: 'utf8' });
}

test('prints the records and the problems as JSON', () => {
  const { stdout } = runPreviewCommand('entries', 'Date,Amount\n2026-01-05,12.50\n01/02/2026,3');
  expect(JSON.parse(stdout)).toEqual({
    records: [{ date: '2026-01-05', type: 'expense', description: null, amountMinor: 1250 }],
    problems: [
      {
        row: 3,
        column: 'Date',
        value: '01/02/2026',
        cause: expect.stringContaining('day and month'),
      },
    ],
  });
});

test('exits non-zero for a refused file', () => {
  const { status, stderr } = runPreviewCommand('clients', Buffer.from('Name\nZoë', 'latin1'));
  expect(status).toBe(1);
  expect(stderr).toContain('CSV UTF-8 or xlsx');
});
