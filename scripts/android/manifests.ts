import {existsSync} from 'node:fs';
import path from 'node:path';
import type {Element} from '@xmldom/xmldom';
import {PROJECT_ROOT, readJson} from '../lib/files';
import {
  listFiles,
  MAIN_MANIFEST_FILE,
  NODE_MODULES_DIRECTORY,
  RELEASE_MANIFEST_FILE,
} from './paths';
import {runToolOrThrow} from './tools';
import {parseElements, readElements} from './xml';

/** The elements of the app's manifests that apply to a release build. */
export function readAppElements(): Element[] {
  return [MAIN_MANIFEST_FILE, RELEASE_MANIFEST_FILE].flatMap(readElements);
}

/** The elements of the manifests inside npm dependencies. Their Maven dependencies are not included. */
export function readLibraryElements(): Element[] {
  const {dependencies} = readJson<{dependencies: Record<string, string>}>(
    path.join(PROJECT_ROOT, 'package.json'),
  );
  const sourceElements = Object.keys(dependencies)
    .map(name => path.join(NODE_MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(readElements);
  const notifeeArchives = listFiles(
    path.join(NODE_MODULES_DIRECTORY, '@notifee/react-native/android/libs'),
    '.aar',
  );
  const archiveElements = notifeeArchives.flatMap(archive =>
    parseElements(runToolOrThrow('unzip', ['-p', archive, 'AndroidManifest.xml'])),
  );
  return [...sourceElements, ...archiveElements];
}

/** Returns the `android:name` of each of `elements` whose tag is in `tagNames`. */
export function listNames(elements: Element[], tagNames: string[]): string[] {
  return elements
    .filter(element => tagNames.includes(element.tagName))
    .flatMap(element => element.getAttribute('android:name') ?? []);
}
