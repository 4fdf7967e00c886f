import {describe, expect, it} from '@jest/globals';
import {parseTimeOfDay} from '../../../src/entities/Schedule';
import {parseInteger} from '../../../src/shared/lib/integerRange';

const RANGE = {min: 1, max: 120};

describe('parseInteger', () => {
  it.each([
    ['1', 1],
    ['120', 120],
    [' 15 ', 15],
    ['015', 15],
    ['+15', 15],
    ['\u200f15\u200e', 15],
    ['\u00a015\n', 15],
  ])('reads %j as %i', (text, value) => {
    expect(parseInteger(text, RANGE)).toEqual({value});
  });

  it.each(['', '  ', '\u200f'])('reports %j as empty', text => {
    expect(parseInteger(text, RANGE)).toEqual({error: 'empty'});
  });

  it.each(['1.5', '1,5', '1 5', '1e2', '0x10', '-', 'Infinity', '5 דקות'])(
    'reports %j as not an integer',
    text => {
      expect(parseInteger(text, RANGE)).toEqual({error: 'notInteger'});
    },
  );

  it.each(['0', '-0', '-5', '121', '99999999999999999999'])('reports %j as out of range', text => {
    expect(parseInteger(text, RANGE)).toEqual({error: 'outOfRange'});
  });
});

describe('parseTimeOfDay', () => {
  it.each([
    ['9:00', '09:00'],
    [' 09:00 ', '09:00'],
    ['9', '09:00'],
    ['0', '00:00'],
    ['9.30', '09:30'],
    ['9,30', '09:30'],
    ['9 : 30', '09:30'],
    ['130', '01:30'],
    ['1730', '17:30'],
    ['23:59', '23:59'],
    ['24:00', '00:00'],
    ['\u200e7:05\u200f', '07:05'],
  ])('reads %j as %s', (text, expected) => {
    expect(parseTimeOfDay(text)).toBe(expected);
  });

  it.each(['', ':30', '9:5', '9:60', '24:01', '25', '960', '-1', '9:00:00', '9pm'])(
    'rejects %j',
    text => {
      expect(parseTimeOfDay(text)).toBeUndefined();
    },
  );
});
