import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  clampToRange,
  createIntegerSchema,
  type IntegerRange,
} from '../../../shared/lib/integerRange';
import {z} from '../../../shared/lib/zod';

export const READER_FONT_SIZE_RANGE: IntegerRange = {min: 14, max: 30};

/** More than the work has sections, so only ids that left the bank can push a list past it. */
export const MAX_STORED_SECTION_IDS = 4000;

/** `paragraph` is 1-based. */
const positionSchema = z.object({sectionId: z.string(), paragraph: z.int().check(z.gte(1))});

export const readingSchema = z.object({
  fontSize: createIntegerSchema(READER_FONT_SIZE_RANGE),
  position: z.nullable(positionSchema),
  /** Section ids, oldest first. */
  bookmarkedIds: z.array(z.string()),
  /** Ids of sections without questions that the user marked as learnt, oldest first. */
  markedLearntIds: z.array(z.string()),
});

export type Reading = z.infer<typeof readingSchema>;
export type ReadingPosition = z.infer<typeof positionSchema>;

const initialState: Reading = {
  fontSize: 18,
  position: null,
  bookmarkedIds: [],
  markedLearntIds: [],
};

function toggleSectionId(sectionIds: readonly string[], sectionId: string): string[] {
  return sectionIds.includes(sectionId)
    ? sectionIds.filter(id => id !== sectionId)
    : [...sectionIds, sectionId].slice(-MAX_STORED_SECTION_IDS);
}

/** Any stored id may have left the bank: readers ignore such ids, and nothing deletes them. */
export const readingSlice = createSlice({
  name: 'reading',
  initialState,
  reducers: {
    readerFontSizeSet(reading, {payload}: PayloadAction<number>) {
      reading.fontSize = clampToRange(payload, READER_FONT_SIZE_RANGE);
    },
    readingPositionSet(reading, {payload}: PayloadAction<ReadingPosition>) {
      const {sectionId, paragraph} = reading.position ?? {};
      if (sectionId !== payload.sectionId || paragraph !== payload.paragraph) {
        reading.position = payload;
      }
    },
    bookmarkToggled(reading, {payload}: PayloadAction<string>) {
      reading.bookmarkedIds = toggleSectionId(reading.bookmarkedIds, payload);
    },
    learntMarkToggled(reading, {payload}: PayloadAction<string>) {
      reading.markedLearntIds = toggleSectionId(reading.markedLearntIds, payload);
    },
  },
});

export const {readerFontSizeSet, readingPositionSet, bookmarkToggled, learntMarkToggled} =
  readingSlice.actions;
