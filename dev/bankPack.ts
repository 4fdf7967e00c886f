import type {BankAssetReader} from '../src/entities/QuestionBank';

// The browser has no synchronous `require`, so the preview downloads all assets as one file of
// `name<TAB>json` lines, and parses each on first use.

export const BANK_PACK_FILE = 'bank.txt';

export function packBankAssets(assets: Map<string, unknown>): string {
  return [...assets].map(([name, asset]) => `${name}\t${JSON.stringify(asset)}`).join('\n');
}

export function createPackReader(pack: string): BankAssetReader {
  const sources = new Map(pack.split('\n').map(line => line.split('\t') as [string, string]));
  const assets = new Map<string, unknown>();
  return name => {
    const source = sources.get(name);
    if (source !== undefined && !assets.has(name)) {
      assets.set(name, JSON.parse(source));
    }
    return assets.get(name);
  };
}
