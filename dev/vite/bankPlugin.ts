import type {Plugin} from 'vite';
import {buildBankAssets} from '../../scripts/assets/buildBankAssets';
import {isCorpusImported} from '../../scripts/corpus/corpusStore';
import {BANK_PACK_FILE, packBankAssets} from '../bankPack';

function buildPack(): string {
  return packBankAssets(buildBankAssets({includeText: isCorpusImported()}));
}

/** Runs the asset build and serves its output, with the book's text where it is imported. */
export function createBankPlugin(): Plugin {
  return {
    name: 'bank',
    configureServer(server) {
      server.middlewares.use(`/${BANK_PACK_FILE}`, (_request, response) =>
        response.end(buildPack()),
      );
    },
    generateBundle() {
      this.emitFile({type: 'asset', fileName: BANK_PACK_FILE, source: buildPack()});
    },
  };
}
