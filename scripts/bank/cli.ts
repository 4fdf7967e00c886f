import {parseChapterKey} from '../corpus/manifest';
import {runCommand} from '../lib/runCommand';
import {printChapterText, printDraft, saveDraft} from './authoringCommands';
import {printBatch, printFailures, recordVerdicts} from './checkingCommands';
import {printStatistics} from './statistics';

const USAGE = `Usage: npm run --silent bank -- COMMAND
  text BOOK/CHAPTER           print the book's text
  draft BOOK/CHAPTER          print the chapter's questions as a draft
  save BOOK/CHAPTER FILE      check a draft and store it
  batch BOOK/CHAPTER          print what awaits a checker
  record BOOK/CHAPTER FILE    store a checker's verdicts
  failures BOOK/CHAPTER       print what the checkers rejected
  stats                       print coverage, guessing scores and check counts`;

runCommand(() => {
  const [command, chapterName = '', file = ''] = process.argv.slice(2);
  switch (command) {
    case 'text':
      return printChapterText(parseChapterKey(chapterName));
    case 'draft':
      return printDraft(parseChapterKey(chapterName));
    case 'save':
      return saveDraft(parseChapterKey(chapterName), file);
    case 'batch':
      return printBatch(parseChapterKey(chapterName));
    case 'record':
      return recordVerdicts(parseChapterKey(chapterName), file);
    case 'failures':
      return printFailures(parseChapterKey(chapterName));
    case 'stats':
      return printStatistics();
    default:
      throw new Error(USAGE);
  }
});
