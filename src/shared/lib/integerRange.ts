import {z} from './zod';

/** Both ends are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

export function createIntegerSchema({min, max}: IntegerRange): z.ZodMiniType<number> {
  return z.int().check(z.gte(min), z.lte(max));
}
