import { truncate } from 'node:fs/promises';

import { expect } from 'vitest';

import { it } from '../../../test/fixtures.ts';
import { readImportFile } from './readImportFile.ts';

const FILE_TEXT = '{\r\n"brands": [{ "id": "b_1", "name": "Chloé" }]\r\n}';

it('reads UTF-8 with a byte order mark', async ({ writeTemporaryFile }) => {
  const file = await readImportFile(await writeTemporaryFile('import.json', `\uFEFF${FILE_TEXT}`));

  expect(file.brands[0].name).toBe('Chloé');
});

it.for([
  ['is empty', '', 'invalid JSON at line 1, column 1'],
  ['is truncated', '{\n  "offers": [', 'invalid JSON at line 2, column 14'],
  ['has a trailing comma', '{\n  "offers": [],\n}', 'invalid JSON at line 3, column 1'],
  ['repeats a key', '{\n  "offers": [],\n  "offers": []\n}', 'duplicate key "offers" at line 3'],
  ['is not UTF-8', Buffer.from(FILE_TEXT, 'latin1'), 'not valid for encoding utf-8'],
])('names the cause if the file %s', async ([, content, message], { writeTemporaryFile }) => {
  const filePath = await writeTemporaryFile('import.json', content);

  await expect(readImportFile(filePath)).rejects.toThrow(message);
});

it('rejects a file over 100 MB', async ({ writeTemporaryFile }) => {
  const filePath = await writeTemporaryFile('import.json', '');
  await truncate(filePath, 100_000_001);

  await expect(readImportFile(filePath)).rejects.toThrow('exceeds 100 MB');
});

it('names a missing file', async () => {
  await expect(readImportFile('missing.json')).rejects.toThrow('Cannot read missing.json: ENOENT');
});
