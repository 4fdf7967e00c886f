import {listFiles, SOURCE_SETS_DIRECTORY} from '../paths';
import {runTool} from '../tools';

export function checkStyle(): string[] {
  const {exitCode, output} = runTool('ktlint', [
    '--relative',
    ...listFiles(SOURCE_SETS_DIRECTORY, '.kt'),
  ]);
  return exitCode === 0 ? [] : [output.trim()];
}
