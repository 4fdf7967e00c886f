import path from 'node:path';
import {PROJECT_ROOT, readJson, writeText} from '../lib/files';
import {runCommand} from '../lib/runCommand';
import {CORE_DIRECTORY, formatPath, KOTLIN_TEST_DIRECTORY, listFiles} from './paths';
import {findTool, runToolOrThrow, withTemporaryDirectory} from './tools';
import {readStringResource} from './xml';

interface SystemScreen {
  name: string;
  package: string;
  texts: string[];
  match: string | null;
}

const SYSTEM_SCREENS_FILE = path.join(PROJECT_ROOT, 'test/scenarios/system-screens.json');
const DEBIAN_JUNIT_CLASSPATH = '/usr/share/java/junit4.jar';

function listTestLibraries(): string[] {
  const libraryDirectory = path.resolve(findTool('kotlinc'), '../../lib');
  const kotlinLibraries = ['kotlin-stdlib.jar', 'kotlin-test.jar', 'kotlin-test-junit.jar'];
  return [
    ...kotlinLibraries.map(file => path.join(libraryDirectory, file)),
    process.env.JUNIT_CLASSPATH ?? DEBIAN_JUNIT_CLASSPATH,
  ];
}

/** Writes the rows that SystemScreensTest reads, tab-separated because the JDK has no JSON parser. */
function writeSystemScreens(outputFile: string): void {
  const appLabel = readStringResource('app_name');
  const serviceDescription = readStringResource('service_description').replaceAll('\\n', ' ');
  const screenRows = readJson<SystemScreen[]>(SYSTEM_SCREENS_FILE).map(screen => [
    screen.name,
    screen.package,
    screen.match ?? '',
    ...screen.texts.map(text =>
      text.replaceAll('{app}', appLabel).replaceAll('{service}', serviceDescription),
    ),
  ]);
  const rows = [[appLabel, serviceDescription], ...screenRows];
  writeText(outputFile, rows.map(row => row.join('\t')).join('\n'));
}

function listTestClasses(): string[] {
  return listFiles(KOTLIN_TEST_DIRECTORY, 'Test.kt').map(file =>
    formatPath(file, KOTLIN_TEST_DIRECTORY).replace(/\.kt$/, '').replaceAll('/', '.'),
  );
}

runCommand(() =>
  withTemporaryDirectory(directory => {
    const classDirectory = path.join(directory, 'classes');
    const screensFile = path.join(directory, 'system-screens.tsv');
    const libraries = listTestLibraries();
    writeSystemScreens(screensFile);

    runToolOrThrow('kotlinc', [
      '-Werror',
      '-classpath',
      libraries.join(path.delimiter),
      '-d',
      classDirectory,
      CORE_DIRECTORY,
      KOTLIN_TEST_DIRECTORY,
    ]);
    const report = runToolOrThrow('java', [
      `-Dseyag.systemScreens=${screensFile}`,
      '-classpath',
      [classDirectory, ...libraries].join(path.delimiter),
      'org.junit.runner.JUnitCore',
      ...listTestClasses(),
    ]);
    console.log(report.trim());
  }),
);
