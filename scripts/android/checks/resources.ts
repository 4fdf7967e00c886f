import {readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../../lib/files';
import {
  formatPath,
  KOTLIN_DIRECTORY,
  listFiles,
  RESOURCE_DIRECTORY,
  SOURCE_SETS_DIRECTORY,
} from '../paths';
import {subtractList} from '../subtractList';
import {readElements} from '../xml';

const NOTIFIER_FILE = path.join(PROJECT_ROOT, 'src/shared/native/notifeeNotifier.ts');

/** Dots become underscores, as in the generated R class. */
function formatResourceId(type: string = '', name: string = ''): string {
  return `${type}/${name.replaceAll('.', '_')}`;
}

function listDefinitions(file: string): string[] {
  const elements = readElements(file);
  const [directoryType] = path.basename(path.dirname(file)).split('-');
  if (directoryType === 'values') {
    return elements
      .filter(element => element.parentNode?.nodeName === 'resources')
      .map(element => formatResourceId(element.tagName, element.getAttribute('name') ?? ''));
  }
  const viewIds = readFileSync(file, 'utf8').match(/(?<=@\+)id\/\w+/g) ?? [];
  return [formatResourceId(directoryType, path.basename(file, '.xml')), ...viewIds];
}

function listReferences(file: string): string[] {
  const source = readFileSync(file, 'utf8');
  if (file === NOTIFIER_FILE) {
    return (source.match(/(?<=smallIcon: ')\w+/g) ?? []).map(name =>
      formatResourceId('drawable', name),
    );
  }
  const pattern = file.endsWith('.kt') ? /\bR\.(\w+)\.(\w+)/g : /@(\w+)\/([\w.]+)/g;
  const ownParentStyles = source.match(/(?<=parent=")(?!android:|Theme\.AppCompat)[\w.]+/g) ?? [];
  return [
    ...[...source.matchAll(pattern)].map(([, type, name]) => formatResourceId(type, name)),
    ...ownParentStyles.map(name => formatResourceId('style', name)),
  ];
}

export function checkResources(): string[] {
  const definitions = listFiles(RESOURCE_DIRECTORY, '.xml').flatMap(listDefinitions);
  const files = [
    ...listFiles(SOURCE_SETS_DIRECTORY, '.xml'),
    ...listFiles(KOTLIN_DIRECTORY, '.kt'),
    NOTIFIER_FILE,
  ];
  return [
    ...files.flatMap(file =>
      subtractList(listReferences(file), definitions).map(
        id => `${formatPath(file)} uses ${id}, which does not exist.`,
      ),
    ),
    ...subtractList(definitions, files.flatMap(listReferences)).map(id => `${id} is unused.`),
  ];
}
