// Reads the input files of the pack commands.
import { readFileSync } from 'node:fs';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';

export function readTextFile(filePath: string): string {
  return legacyHookDecode(readFileSync(filePath));
}

/** The error names the file and each invalid field. */
export function readJsonFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(readTextFile(filePath)));
  } catch (error) {
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`Cannot read ${filePath}: ${detail}`, { cause: error });
  }
}
