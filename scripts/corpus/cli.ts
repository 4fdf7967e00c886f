import {parseArgs} from 'node:util';
import {runCommand} from '../lib/runCommand';
import {CORPUS_DIRECTORY} from './corpusStore';
import {importCorpus} from './importCorpus';
import {MANIFEST} from './manifest';

runCommand(async () => {
  const {values} = parseArgs({options: {from: {type: 'string', default: MANIFEST.source}}});
  const {books} = MANIFEST;
  const sectionCount = await importCorpus({
    source: values.from,
    books,
    outputDirectory: CORPUS_DIRECTORY,
    onBookImported: book =>
      console.log(
        `[${books.indexOf(book) + 1}/${books.length}] ${book.id}: ${book.chapters.length} chapters`,
      ),
  });
  console.log(`Imported ${sectionCount} sections.`);
});
