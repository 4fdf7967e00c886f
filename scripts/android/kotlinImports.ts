import {readFileSync} from 'node:fs';

/** Returns the qualified names that the Kotlin `file` imports. */
export function readImports(file: string): string[] {
  return readFileSync(file, 'utf8').match(/(?<=^import )[\w.]+/gm) ?? [];
}
