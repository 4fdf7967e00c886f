/** Space-separated words of one paragraph. All three numbers are 1-based; `toWord` is inclusive. */
export interface WordRange {
  paragraph: number;
  fromWord: number;
  toWord: number;
}

export function extractWordRange(paragraphs: readonly string[], range: WordRange): string {
  const words = paragraphs[range.paragraph - 1]?.split(' ') ?? [];
  return words.slice(range.fromWord - 1, range.toWord).join(' ');
}
