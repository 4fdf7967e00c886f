const LETTER_VALUES: ReadonlyMap<string, number> = new Map(
  [...'תשרקצפעסנמלכיטחזוהדגבא'].map((letter, index) => [
    letter,
    [400, 300, 200, 100, 90, 80, 70, 60, 50, 40, 30, 20, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1][index] ?? 0,
  ]),
);

/** Formats a positive integer as the book numbers it: without geresh, 15 as טו and 16 as טז. */
export function formatHebrewNumeral(value: number): string {
  let remainder = value;
  let numeral = '';
  for (const [letter, letterValue] of LETTER_VALUES) {
    while (remainder >= letterValue) {
      numeral += letter;
      remainder -= letterValue;
    }
  }
  return numeral.replace(/יה$/, 'טו').replace(/יו$/, 'טז');
}

export function parseHebrewNumeral(numeral: string): number {
  return [...numeral].reduce((sum, letter) => sum + (LETTER_VALUES.get(letter) ?? 0), 0);
}
