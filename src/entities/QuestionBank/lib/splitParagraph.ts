import type {WordRange} from '../../../shared/lib/wordRange';

export interface TextSpan {
  text: string;
  bold: boolean;
  highlighted: boolean;
}

function includesWord(ranges: readonly WordRange[], wordNumber: number): boolean {
  return ranges.some(({fromWord, toWord}) => fromWord <= wordNumber && wordNumber <= toWord);
}

/** Splits `paragraph` into runs of equal style. The ranges must be those of this paragraph. */
export function splitParagraph(
  paragraph: string,
  boldRanges: readonly WordRange[],
  highlights: readonly WordRange[],
): TextSpan[] {
  const spans: TextSpan[] = [];
  paragraph.split(' ').forEach((word, index) => {
    const bold = includesWord(boldRanges, index + 1);
    const highlighted = includesWord(highlights, index + 1);
    const previous = spans.at(-1);
    if (previous?.bold === bold && previous.highlighted === highlighted) {
      previous.text += `${word} `;
    } else {
      spans.push({text: `${word} `, bold, highlighted});
    }
  });
  return spans;
}
