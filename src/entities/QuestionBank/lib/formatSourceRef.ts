import {i18n} from '../../../shared/config/i18n';
import {formatHebrewNumeral} from '../../../shared/lib/hebrewNumerals';
import type {ChapterLocation, SectionLocation} from './catalogLookup';

const WORK_TITLE = 'פניני הלכה';

function formatShortRef(bookTitle: string, chapter: number, section: number): string {
  return `${bookTitle} ${formatHebrewNumeral(chapter)}, ${formatHebrewNumeral(section)}`;
}

export function formatSourceRef(bookTitle: string, chapter: number, section: number): string {
  return `${WORK_TITLE}, ${formatShortRef(bookTitle, chapter, section)}`;
}

/** The reference without the work's title, such as "ברכות ח, ב". */
export function formatSectionRef({book, chapter, section}: SectionLocation): string {
  return formatShortRef(book.title, chapter.number, section.number);
}

export function formatChapterRef({book, chapter}: ChapterLocation): string {
  return i18n.t('library.chapterRef', {
    book: book.title,
    numeral: formatHebrewNumeral(chapter.number),
  });
}
