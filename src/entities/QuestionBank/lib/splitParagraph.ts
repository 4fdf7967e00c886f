import type {WordRange} from '../../../shared/lib/wordRange';

export type WordSpan = Omit<WordRange, 'paragraph'>;

export interface TextSpan {
  text: string;
  bold: boolean;
  highlighted: boolean;
}

function includesWord(ranges: readonly WordSpan[], wordNumber: number): boolean {
  return ranges.some(({fromWord, toWord}) => fromWord <= wordNumber && wordNumber <= toWord);
}

/** Splits `paragraph` into runs of equal style. A space takes a style only from both its words. */
export function splitParagraph(
  paragraph: string,
  boldRanges: readonly WordSpan[],
  highlights: readonly WordSpan[],
): TextSpan[] {
  const spans: TextSpan[] = [];

  function appendText(text: string, bold: boolean, highlighted: boolean): void {
    const lastSpan = spans.at(-1);
    if (lastSpan?.bold === bold && lastSpan.highlighted === highlighted) {
      lastSpan.text += text;
    } else {
      spans.push({text, bold, highlighted});
    }
  }

  paragraph.split(' ').forEach((word, index) => {
    const bold = includesWord(boldRanges, index + 1);
    const highlighted = includesWord(highlights, index + 1);
    const previous = spans.at(-1);
    if (previous) {
      appendText(' ', bold && previous.bold, highlighted && previous.highlighted);
    }
    appendText(word, bold, highlighted);
  });
  return spans;
}
