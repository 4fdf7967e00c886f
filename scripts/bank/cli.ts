import {parseChapterKey} from '../corpus/manifest';
import {runCommand} from '../lib/runCommand';
import {printChapterText, printDraft, saveDraft} from './authoringCommands';

const USAGE = `Usage: npm run --silent bank -- COMMAND
  text BOOK/CHAPTER           print the book's text
  draft BOOK/CHAPTER          print the chapter's questions as a draft
  save BOOK/CHAPTER FILE      check a draft and store it`;

runCommand(() => {
  const [command, chapterName = '', file = ''] = process.argv.slice(2);
  switch (command) {
    case 'text':
      return printChapterText(parseChapterKey(chapterName));
    case 'draft':
      return printDraft(parseChapterKey(chapterName));
    case 'save':
      return saveDraft(parseChapterKey(chapterName), file);
    default:
      throw new Error(USAGE);
  }
});
