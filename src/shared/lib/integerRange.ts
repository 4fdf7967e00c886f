import {trimInput} from './normalizeText';
import {z} from './zod';

/** Both ends are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

export function createIntegerSchema({min, max}: IntegerRange): z.ZodMiniType<number> {
  return z.int().check(z.gte(min), z.lte(max));
}

export function clampToRange(value: number, {min, max}: IntegerRange): number {
  return Math.min(max, Math.max(min, value));
}

export type ParsedInteger =
  | {value: number; error?: undefined}
  | {value?: undefined; error: 'empty' | 'notInteger' | 'outOfRange'};

export function parseInteger(text: string, range: IntegerRange): ParsedInteger {
  const trimmed = trimInput(text);
  if (trimmed === '') {
    return {error: 'empty'};
  }
  if (!/^[+-]?\d+$/.test(trimmed)) {
    return {error: 'notInteger'};
  }
  const value = Number(trimmed);
  return value === clampToRange(value, range) ? {value} : {error: 'outOfRange'};
}
