import {existsSync} from 'node:fs';
import path from 'node:path';
import {readImports} from '../kotlinImports';
import {formatPath, KOTLIN_DIRECTORY, listFiles, NODE_MODULES_DIRECTORY} from '../paths';

const LIBRARY_SOURCE_DIRECTORIES = [
  'react-native/ReactAndroid/src/main/java',
  'react-native-screens/android/src/main/java',
];

/** Written by React Native's Gradle plugin during a build. */
const GENERATED_CLASSES = [
  'com.facebook.react.PackageList',
  'com.facebook.react.ReactNativeApplicationEntryPoint',
];

function hasSourceFile(className: string): boolean {
  return LIBRARY_SOURCE_DIRECTORIES.some(directory => {
    const basePath = path.join(NODE_MODULES_DIRECTORY, directory, ...className.split('.'));
    return existsSync(`${basePath}.kt`) || existsSync(`${basePath}.java`);
  });
}

export function checkLibraryImports(): string[] {
  return listFiles(KOTLIN_DIRECTORY, '.kt').flatMap(file =>
    readImports(file)
      .filter(
        name =>
          name.startsWith('com.') && !GENERATED_CLASSES.includes(name) && !hasSourceFile(name),
      )
      .map(name => `${formatPath(file)} imports ${name}, which no installed package defines.`),
  );
}
