import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../../lib/files';
import {listNames, readAppElements, readLibraryElements} from '../manifests';
import {subtractList} from '../subtractList';

const DOCUMENTATION_FILE = 'docs/android.md';
const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];
const FORBIDDEN_PERMISSIONS = ['INTERNET', 'QUERY_ALL_PACKAGES'];

/** Merges the manifests' permissions as a release build does. */
function listReleasePermissions(): string[] {
  const appElements = readAppElements();
  const removedElements = appElements.filter(
    element => element.getAttribute('tools:node') === 'remove',
  );
  return subtractList(
    listNames([...appElements, ...readLibraryElements()], PERMISSION_TAGS),
    listNames(removedElements, PERMISSION_TAGS),
  ).map(name => name.replace('android.permission.', ''));
}

/** Reads the first column of the table under the "Permissions" heading. */
function listDocumentedPermissions(): string[] {
  const sections = readFileSync(path.join(PROJECT_ROOT, DOCUMENTATION_FILE), 'utf8').split(/^## /m);
  const section = sections.find(text => text.startsWith('Permissions'));
  return section?.match(/(?<=^\| `)[A-Z_]+(?=`)/gm) ?? [];
}

export function checkPermissions(): string[] {
  const requested = listReleasePermissions();
  const documented = listDocumentedPermissions();
  return [
    ...requested
      .filter(name => FORBIDDEN_PERMISSIONS.includes(name))
      .map(name => `A release must not request ${name}.`),
    ...subtractList(requested, documented).map(
      name => `A release requests ${name}, which ${DOCUMENTATION_FILE} does not list.`,
    ),
    ...subtractList(documented, requested).map(
      name => `${DOCUMENTATION_FILE} lists ${name}, which a release does not request.`,
    ),
  ];
}
