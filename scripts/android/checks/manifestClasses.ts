import {readFileSync} from 'node:fs';
import {listNames, readAppElements, readLibraryElements} from '../manifests';
import {APP_PACKAGE, KOTLIN_DIRECTORY, listFiles} from '../paths';
import {subtractList} from '../subtractList';

const COMPONENT_TAGS = ['application', 'activity', 'service', 'receiver', 'provider'];

function listKotlinClasses(): string[] {
  return listFiles(KOTLIN_DIRECTORY, '.kt').flatMap(file => {
    const source = readFileSync(file, 'utf8');
    const packageName = /^package ([\w.]+)/m.exec(source)?.[1];
    return (source.match(/(?<=^class )\w+/gm) ?? []).map(name => `${packageName}.${name}`);
  });
}

export function checkManifestClasses(): string[] {
  const declaredClasses = listNames(readAppElements(), COMPONENT_TAGS).map(name =>
    name.startsWith('.') ? APP_PACKAGE + name : name,
  );
  const existingClasses = [
    ...listKotlinClasses(),
    ...listNames(readLibraryElements(), COMPONENT_TAGS),
  ];
  return subtractList(declaredClasses, existingClasses).map(
    name => `The manifest declares ${name}, which does not exist.`,
  );
}
