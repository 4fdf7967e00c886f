import {existsSync} from 'node:fs';
import path from 'node:path';

/** Returns the first file named `command` in the directories of PATH. */
export function findOnPath(command: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, command))
    .find(existsSync);
}
