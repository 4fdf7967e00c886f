import {readdirSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../lib/files';

export const APP_PACKAGE = 'app.seyag';

export const NODE_MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
export const SOURCE_SETS_DIRECTORY = path.join(PROJECT_ROOT, 'android/app/src');
export const KOTLIN_DIRECTORY = path.join(SOURCE_SETS_DIRECTORY, 'main/java/app/seyag');
export const CORE_DIRECTORY = path.join(KOTLIN_DIRECTORY, 'core');
export const KOTLIN_TEST_DIRECTORY = path.join(SOURCE_SETS_DIRECTORY, 'test/java');
export const RESOURCE_DIRECTORY = path.join(SOURCE_SETS_DIRECTORY, 'main/res');
export const MAIN_MANIFEST_FILE = path.join(SOURCE_SETS_DIRECTORY, 'main/AndroidManifest.xml');
export const RELEASE_MANIFEST_FILE = path.join(
  SOURCE_SETS_DIRECTORY,
  'release/AndroidManifest.xml',
);

/** Returns the sorted absolute paths under `directory` that end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith(suffix))
    .map(file => path.join(directory, file))
    .sort();
}

/** Returns `file` relative to `baseDirectory`, with forward slashes. */
export function formatPath(file: string, baseDirectory: string = PROJECT_ROOT): string {
  return path.relative(baseDirectory, path.resolve(PROJECT_ROOT, file)).replaceAll(path.sep, '/');
}
