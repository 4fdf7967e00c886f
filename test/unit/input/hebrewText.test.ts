import {describe, expect, it} from '@jest/globals';
import {he} from '../../../src/shared/config/i18n/he';
import {formatDuration} from '../../../src/shared/lib/formatDuration';
import {formatHebrewNumeral, parseHebrewNumeral} from '../../../src/shared/lib/hebrewNumerals';
import {formatCountdown} from '../../../src/shared/lib/time';

function listKeys(resource: object, prefix = ''): string[] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? prefix + key : listKeys(value, `${prefix}${key}.`),
  );
}

describe('plurals', () => {
  it.each([
    [0, '0 דקות'],
    [1, 'דקה אחת'],
    [2, 'שתי דקות'],
    [3, '3 דקות'],
    [20, '20 דקות'],
    [60, 'שעה'],
    [61, 'שעה ודקה'],
    [122, 'שעתיים ושתי דקות'],
    [185, '3 שעות ו־5 דקות'],
  ])('%i minutes read as %s', (minutes, expected) => {
    expect(formatDuration(minutes)).toBe(expected);
  });

  it('every counted string has the one, two and other forms', () => {
    const keys = listKeys(he);
    const expectedKeys = keys.flatMap(key =>
      ['_one', '_two', '_other'].map(suffix => key.replace(/_(one|two|other)$/, suffix)),
    );
    expect(new Set(keys)).toEqual(new Set(expectedKeys));
  });
});

describe('Hebrew numerals', () => {
  it.each([
    [1, 'א'],
    [10, 'י'],
    [15, 'טו'],
    [16, 'טז'],
    [17, 'יז'],
    [20, 'כ'],
    [38, 'לח'],
    [115, 'קטו'],
  ])('%i is %s', (value, expected) => {
    expect(formatHebrewNumeral(value)).toBe(expected);
  });

  it('parse back to their values', () => {
    const values = Array.from({length: 500}, (_, index) => index + 1);
    expect(values.map(formatHebrewNumeral).map(parseHebrewNumeral)).toEqual(values);
  });
});

describe('formatCountdown', () => {
  it.each([
    [0, '0:00'],
    [1, '0:01'],
    [59_001, '1:00'],
    [7_200_000, '120:00'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatCountdown(durationMs)).toBe(expected);
  });
});
