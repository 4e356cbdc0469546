import { readFile, stat } from 'node:fs/promises';

import { printParseErrorCode, visit } from 'jsonc-parser';

import { getErrorMessage } from '../../errors.ts';
import { ImportError } from './ImportError.ts';
import type { ImportFile } from './importSchema.ts';
import { parseImportFile } from './parseImportFile.ts';

const MAX_FILE_SIZE_BYTES = 100_000_000;

async function readText(filePath: string): Promise<string> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`its size of ${size} bytes exceeds 100 MB; split it into several files`);
  }
  // TextDecoder drops a byte order mark.
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
}

/** JSON.parse reports no line number, and silently keeps only the last of two equal keys. */
function checkJsonSyntax(text: string): void {
  const keySetStack: Set<string>[] = [];
  visit(
    text,
    {
      onObjectBegin: () => {
        keySetStack.push(new Set());
      },
      onObjectEnd: () => {
        keySetStack.pop();
      },
      onObjectProperty: (key, _offset, _length, lineIndex) => {
        const keys = keySetStack.at(-1);
        if (keys?.has(key)) throw new Error(`duplicate key "${key}" at line ${lineIndex + 1}`);
        keys?.add(key);
      },
      onError: (code, _offset, _length, lineIndex, columnIndex) => {
        const position = `line ${lineIndex + 1}, column ${columnIndex + 1}`;
        throw new Error(`invalid JSON at ${position} (${printParseErrorCode(code)})`);
      },
    },
    { disallowComments: true },
  );
}

async function readJson(filePath: string): Promise<unknown> {
  try {
    const text = await readText(filePath);
    checkJsonSyntax(text);
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError([`Cannot read ${filePath}: ${getErrorMessage(error)}`]);
  }
}

export async function readImportFile(filePath: string): Promise<ImportFile> {
  return parseImportFile(await readJson(filePath));
}
