import { z } from 'zod';

import { COLLECTION_NAMES, KEY_FIELDS } from '../collections.ts';
import { ImportError } from './ImportError.ts';
import { importFileSchema, type ImportFile } from './importSchema.ts';

const MAX_VALUE_LENGTH = 80;

function getValueAtPath(root: unknown, path: PropertyKey[]): unknown {
  let value = root;
  for (const key of path) value = value instanceof Object ? Reflect.get(value, key) : undefined;
  return value;
}

function describeRecordKey(json: unknown, path: PropertyKey[]): string {
  const name = COLLECTION_NAMES.find((collectionName) => collectionName === path[0]);
  if (!name) return '';
  const key = getValueAtPath(json, [...path.slice(0, 2), KEY_FIELDS[name]]);
  return typeof key === 'string' ? ` (${KEY_FIELDS[name]} ${formatValue(key)})` : '';
}

function formatValue(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

function describeIssue(json: unknown, issue: z.core.$ZodIssue): string {
  const location = `${z.core.toDotPath(issue.path) || 'top level'}${describeRecordKey(json, issue.path)}`;
  const value = getValueAtPath(json, issue.path);
  if (value === undefined) return `${location} is missing`;
  if (value instanceof Object) return `${location}: ${issue.message}`;
  return `${location} is ${formatValue(value)}: ${issue.message}`;
}

/** Validates each record by itself. Throws an ImportError that names every invalid field. */
export function parseImportFile(json: unknown): ImportFile {
  const result = importFileSchema.safeParse(json);
  if (result.success) return result.data;
  throw new ImportError(result.error.issues.map((issue) => describeIssue(json, issue)));
}
