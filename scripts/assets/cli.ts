import {rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {assertCorpusImported, isCorpusImported} from '../corpus/corpusStore';
import {PROJECT_ROOT, writeText} from '../lib/files';
import {runCommand} from '../lib/runCommand';
import {buildBankAssets} from './buildBankAssets';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'generated/bank');

/** Metro evaluates a JSON module on its first `require`, so each chapter loads on demand. */
function formatIndexModule(assetNames: string[]): string {
  return [
    'const loaders = {',
    ...assetNames.map(name => `  '${name}': () => require('./${name}.json'),`),
    '};',
    'exports.readBankAsset = name => loaders[name]?.();',
    '',
  ].join('\n');
}

runCommand(() => {
  const {values} = parseArgs({options: {'require-text': {type: 'boolean'}}});
  if (values['require-text']) {
    assertCorpusImported();
  }
  const includeText = isCorpusImported();
  const assets = buildBankAssets({includeText});
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  for (const [name, asset] of assets) {
    writeText(path.join(OUTPUT_DIRECTORY, `${name}.json`), JSON.stringify(asset));
  }
  writeText(path.join(OUTPUT_DIRECTORY, 'index.js'), formatIndexModule([...assets.keys()]));
  console.log(
    `Wrote ${assets.size} bank assets ${includeText ? 'with' : 'without'} the book's text.`,
  );
});
