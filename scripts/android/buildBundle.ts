import {statSync} from 'node:fs';
import path from 'node:path';
import {readJson} from '../lib/files';
import {formatPath, NODE_MODULES_DIRECTORY} from './paths';
import {runToolOrThrow, withTemporaryDirectory} from './tools';

export interface ReleaseBundle {
  bytecodeBytes: number;
  /** The bundled modules, relative to the project root. */
  sourceFiles: string[];
}

const HERMESC_FILES: Partial<Record<typeof process.platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function findHermesCompiler(): string {
  const file = HERMESC_FILES[process.platform];
  if (!file) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}".`);
  }
  return path.join(NODE_MODULES_DIRECTORY, 'hermes-compiler/hermesc', file);
}

/** Builds the bank's assets, then the app with Metro and hermesc, as a release build does. */
export function buildBundle(): ReleaseBundle {
  runToolOrThrow('npm', ['run', 'assets']);
  return withTemporaryDirectory(directory => {
    const bundleFile = path.join(directory, 'index.android.bundle');
    const sourceMapFile = `${bundleFile}.map`;
    const bytecodeFile = `${bundleFile}.hbc`;
    runToolOrThrow(process.execPath, [
      path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js'),
      'bundle',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${sourceMapFile}`,
    ]);
    runToolOrThrow(findHermesCompiler(), [
      '-O',
      '-w',
      '-output-source-map',
      '-emit-binary',
      `-out=${bytecodeFile}`,
      bundleFile,
    ]);
    return {
      bytecodeBytes: statSync(bytecodeFile).size,
      sourceFiles: readJson<{sources: string[]}>(sourceMapFile).sources.map(file =>
        formatPath(file),
      ),
    };
  });
}
