import {spawnSync} from 'node:child_process';
import {mkdtempSync, realpathSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_ROOT} from '../lib/files';
import {findOnPath} from '../lib/findOnPath';

export interface ToolResult {
  exitCode: number | null;
  /** stdout followed by stderr. */
  output: string;
}

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `command` in the project root. Throws only if it cannot be started. */
export function runTool(command: string, args: string[]): ToolResult {
  const result = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (result.error) {
    throw new Error(`Cannot run ${command}: ${result.error.message}. See docs/android.md.`);
  }
  return {exitCode: result.status, output: result.stdout + result.stderr};
}

/** Returns the output of `command`, or throws it if the exit code is not 0. */
export function runToolOrThrow(command: string, args: string[]): string {
  const {exitCode, output} = runTool(command, args);
  if (exitCode !== 0) {
    throw new Error(`${path.basename(command)} exited with code ${exitCode}:\n${output}`);
  }
  return output;
}

/** Returns the real path of `command` on PATH. */
export function findTool(command: string): string {
  const file = findOnPath(command);
  if (!file) {
    throw new Error(`${command} is not on PATH. See docs/android.md.`);
  }
  return realpathSync(file);
}

export function withTemporaryDirectory<T>(action: (directory: string) => T): T {
  const directory = mkdtempSync(path.join(tmpdir(), 'seyag-'));
  try {
    return action(directory);
  } finally {
    rmSync(directory, {recursive: true, force: true});
  }
}
