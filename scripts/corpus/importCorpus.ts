import {mkdtempSync, renameSync, rmSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {writeJson} from '../lib/files';
import {computeSha256} from '../lib/hash';
import {getChapterPath} from './corpusStore';
import type {ManifestBook, ManifestChapter} from './manifest';
import {type CorpusChapter, parseChapter} from './parseChapter';

const DOWNLOAD_TIMEOUT_MS = 60_000;

interface ImportOptions {
  /** A directory or an http(s) URL that holds the chapter files. */
  source: string;
  books: ManifestBook[];
  outputDirectory: string;
  onBookImported: (book: ManifestBook) => void;
}

async function readSourceFile(source: string, fileName: string): Promise<Uint8Array> {
  if (!/^https?:\/\//i.test(source)) {
    return readFile(path.join(source, fileName));
  }
  const response = await fetch(`${source.replace(/\/$/, '')}/${fileName}`, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`HTTP status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

function parseVerifiedChapter(bytes: Uint8Array, expected: ManifestChapter): CorpusChapter {
  const sha256 = computeSha256(bytes);
  if (sha256 !== expected.sha256) {
    throw new Error(`SHA-256 is ${sha256}, expected ${expected.sha256}`);
  }
  const chapter = parseChapter(new TextDecoder().decode(bytes));
  const lastSection = chapter.sections.at(-1)?.number;
  if (chapter.sections.length !== expected.sectionCount || lastSection !== expected.lastSection) {
    throw new Error(
      `found ${chapter.sections.length} sections ending at ${lastSection}, ` +
        `expected ${expected.sectionCount} ending at ${expected.lastSection}`,
    );
  }
  return chapter;
}

/** Replaces `outputDirectory` only after every chapter verifies. Returns the section count. */
export async function importCorpus(options: ImportOptions): Promise<number> {
  const stagingDirectory = mkdtempSync(`${options.outputDirectory}-staging-`);
  let sectionCount = 0;
  try {
    for (const book of options.books) {
      for (const expected of book.chapters) {
        const fileName = `${book.id}_${expected.number}.html`;
        const chapter = await readSourceFile(options.source, fileName)
          .then(bytes => parseVerifiedChapter(bytes, expected))
          .catch((error: Error) => {
            throw new Error(`Cannot import ${fileName}: ${error.message}`);
          });
        writeJson(
          getChapterPath(stagingDirectory, {book: book.id, chapter: expected.number}),
          chapter,
        );
        sectionCount += chapter.sections.length;
      }
      options.onBookImported(book);
    }
    rmSync(options.outputDirectory, {recursive: true, force: true});
    renameSync(stagingDirectory, options.outputDirectory);
    return sectionCount;
  } finally {
    rmSync(stagingDirectory, {recursive: true, force: true});
  }
}
