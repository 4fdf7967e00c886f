import {formatHebrewNumeral} from '../../../shared/lib/hebrewNumerals';

const WORK_TITLE = 'פניני הלכה';

export function formatSourceRef(bookTitle: string, chapter: number, section: number): string {
  return `${WORK_TITLE}, ${bookTitle} ${formatHebrewNumeral(chapter)}, ${formatHebrewNumeral(section)}`;
}
