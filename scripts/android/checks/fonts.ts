import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_ROOT} from '../../lib/files';
import {KOTLIN_DIRECTORY, listFiles, NODE_MODULES_DIRECTORY} from '../paths';
import {subtractList} from '../subtractList';

const FONTS_GRADLE_FILE = path.join(PROJECT_ROOT, 'android/app/fonts.gradle');

/** A quoted name such as Heebo_400Regular. */
const FONT_NAME_PATTERN = /(?<=['"])[A-Z][A-Za-z]+_\d00[A-Za-z]+(?=['"])/g;

export function checkFonts(): string[] {
  const fontFiles: string[] =
    readFileSync(FONTS_GRADLE_FILE, 'utf8').match(/(?<=")[\w/-]+\.ttf/g) ?? [];
  const packagedNames = fontFiles.map(file => path.basename(file, '.ttf'));
  const sourceFiles = [
    ...listFiles(KOTLIN_DIRECTORY, '.kt'),
    ...listFiles(path.join(PROJECT_ROOT, 'src'), '.ts'),
  ];
  const usedNames = sourceFiles.flatMap(
    file => readFileSync(file, 'utf8').match(FONT_NAME_PATTERN) ?? [],
  );
  return [
    ...fontFiles
      .filter(file => !existsSync(path.join(NODE_MODULES_DIRECTORY, '@expo-google-fonts', file)))
      .map(file => `fonts.gradle lists ${file}, which is not installed.`),
    ...subtractList(usedNames, packagedNames).map(
      name => `The app uses the font ${name}, which fonts.gradle does not package.`,
    ),
  ];
}
