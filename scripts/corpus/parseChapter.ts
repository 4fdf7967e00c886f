import {type HTMLElement, parse} from 'node-html-parser';
import {parseHebrewNumeral} from '../../src/shared/lib/hebrewNumerals';
import type {WordRange} from '../../src/shared/lib/wordRange';

export interface CorpusSection {
  number: number;
  title: string;
  paragraphs: string[];
  boldRanges: WordRange[];
}

export interface CorpusChapter {
  title: string;
  sections: CorpusSection[];
}

const NUMBERED_HEADING = /^([א-ת]{1,2}) ?- ?(.+)$/;
// One footnote of Kashrut chapter 2 is inline, marked only by its Courier font.
const OMITTED_ELEMENTS = 'button, sup, style, img, div[id^="ftn"], [style*="courier"]';
// Private-use characters that carry the extent of a <strong> through text extraction.
const BOLD_START = '\ue000';
const BOLD_END = '\ue001';
const BOLD_SPAN = /\ue000([^\ue001]*)\ue001/g;

function cleanText(text: string): string {
  return text
    .replace(/[\ue000\ue001]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function countWords(text: string): number {
  return cleanText(text).split(' ').filter(Boolean).length;
}

function appendParagraph(section: CorpusSection, element: HTMLElement): void {
  for (const strong of element.querySelectorAll('strong')) {
    strong.set_content(BOLD_START + strong.innerHTML + BOLD_END);
  }
  // The files break the line after </strong>, which would leave a space before punctuation.
  const markedText = element.text.replace(/(?<=\ue001)\s+(?=[:,.;?!)])/g, '');
  if (cleanText(markedText) === '') {
    return;
  }
  const paragraph = section.paragraphs.push(cleanText(markedText));
  for (const match of markedText.matchAll(BOLD_SPAN)) {
    const wordCount = countWords(match[0]);
    const toWord = countWords(markedText.slice(0, match.index + match[0].length));
    if (wordCount > 0) {
      section.boldRanges.push({paragraph, fromWord: toWord - wordCount + 1, toWord});
    }
  }
}

/** Extracts the numbered sections of one chapter file, without footnotes and pictures. */
export function parseChapter(html: string): CorpusChapter {
  const root = parse(html);
  root.querySelectorAll(OMITTED_ELEMENTS).forEach(element => element.remove());

  const sections: CorpusSection[] = [];
  for (const element of root.querySelectorAll('h2, p')) {
    const currentSection = sections.at(-1);
    if (element.tagName === 'H2') {
      const [, numeral, title] = NUMBERED_HEADING.exec(cleanText(element.text)) ?? [];
      if (numeral && title) {
        sections.push({number: parseHebrewNumeral(numeral), title, paragraphs: [], boldRanges: []});
      }
    } else if (currentSection) {
      appendParagraph(currentSection, element);
    }
  }
  const heading = cleanText(root.querySelector('h1')?.text ?? '');
  return {title: heading.replace(NUMBERED_HEADING, '$2'), sections};
}
