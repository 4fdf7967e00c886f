import {once} from 'node:events';
import {mkdtempSync, readdirSync, readFile, rmSync} from 'node:fs';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it} from '@jest/globals';
import {getChapterPath} from '../../../scripts/corpus/corpusStore';
import {importCorpus} from '../../../scripts/corpus/importCorpus';
import type {ManifestBook} from '../../../scripts/corpus/manifest';
import type {CorpusChapter} from '../../../scripts/corpus/parseChapter';
import {readJson, writeText} from '../../../scripts/lib/files';
import {computeSha256} from '../../../scripts/lib/hash';

let rootDirectory: string;
let sourceDirectory: string;
let outputDirectory: string;

const server = createServer((request, response) => {
  readFile(path.join(sourceDirectory, request.url ?? ''), (error, content) => {
    response.writeHead(error ? 404 : 200).end(content);
  });
});

/** Writes the source file of a one-chapter book, and returns its manifest entry. */
function writeBook(id: string, paragraph: string, sectionCount = 1): ManifestBook {
  const html = `\ufeff<h1>א - גינון</h1>\r\n<h2>א - השקיה</h2>\r\n<p>${paragraph}</p>`;
  writeText(path.join(sourceDirectory, `${id}_1.html`), html);
  return {
    id,
    title: id,
    chapters: [{number: 1, sectionCount, lastSection: 1, sha256: computeSha256(html)}],
  };
}

function readImportedChapter(book: string): CorpusChapter {
  return readJson(getChapterPath(outputDirectory, {book, chapter: 1}));
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(async () => {
  await once(server.close(), 'close');
});

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'seyag-import-'));
  sourceDirectory = path.join(rootDirectory, 'source');
  outputDirectory = path.join(rootDirectory, 'output');
});

afterEach(() => {
  rmSync(rootDirectory, {recursive: true});
});

describe.each([
  {name: 'a directory', getSource: () => sourceDirectory},
  {
    name: 'a server',
    getSource: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
  },
])('an import from $name', ({getSource}) => {
  function runImport(
    books: ManifestBook[],
    onBookImported: (book: ManifestBook) => void = () => {},
  ) {
    return importCorpus({source: getSource(), books, outputDirectory, onBookImported});
  }

  it('parses a file with a BOM and CRLF line ends', async () => {
    await runImport([writeBook('first', 'text')]);
    expect(readImportedChapter('first')).toEqual({
      title: 'גינון',
      sections: [{number: 1, title: 'השקיה', paragraphs: ['text'], boldRanges: []}],
    });
  });

  it('returns the section count', async () => {
    expect(await runImport([writeBook('first', 'text'), writeBook('second', 'text')])).toBe(2);
  });

  it('reports progress after each book', async () => {
    const reportedIds: string[] = [];
    await runImport([writeBook('first', 'text'), writeBook('second', 'text')], ({id}) =>
      reportedIds.push(id),
    );
    expect(reportedIds).toEqual(['first', 'second']);
  });

  it('replaces the previous import whole', async () => {
    await runImport([writeBook('first', 'text')]);
    await runImport([writeBook('second', 'text')]);
    expect(readdirSync(outputDirectory)).toEqual(['second']);
  });

  it('rejects a file whose section count differs from the manifest', async () => {
    await expect(runImport([writeBook('first', 'text', 2)])).rejects.toThrow(
      /first_1\.html: found 1 sections/,
    );
  });

  describe.each([
    {
      fault: 'a missing file',
      message: /second_1\.html: (ENOENT|HTTP status 404)/,
      damageFile: (file: string) => rmSync(file),
    },
    {
      fault: 'a wrong hash',
      message: /second_1\.html: SHA-256/,
      damageFile: (file: string) => writeText(file, 'changed'),
    },
  ])('with $fault', ({message, damageFile}) => {
    function runFailingImport() {
      const books = [writeBook('first', 'new'), writeBook('second', 'new')];
      damageFile(path.join(sourceDirectory, 'second_1.html'));
      return runImport(books);
    }

    it('names the file', async () => {
      await expect(runFailingImport()).rejects.toThrow(message);
    });

    it('leaves the last good import and no staging directory', async () => {
      await runImport([writeBook('first', 'old')]);
      await expect(runFailingImport()).rejects.toThrow();
      expect(readImportedChapter('first').sections[0]?.paragraphs).toEqual(['old']);
      expect(readdirSync(rootDirectory).sort()).toEqual(['output', 'source']);
    });
  });
});
