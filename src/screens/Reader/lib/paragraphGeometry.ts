import {normalizeText} from '../../../shared/lib/normalizeText';
import type {WordRange} from '../../../shared/lib/wordRange';

/** The estimate aims this many words early, so that its error never hides the word. */
const MARGIN_WORD_COUNT = 3;

/** A position that survives a change of text size. */
export interface PassagePoint {
  /** 1-based. */
  paragraph: number;
  /** 0 at the top of the paragraph and 1 at its bottom; outside that range beyond the passage. */
  share: number;
}

export interface ParagraphBox {
  y: number;
  height: number;
}

/** Native text cannot measure a nested span, so a word's line is estimated from letter counts. */
export function getWordPoint(passageText: string, {paragraph, fromWord}: WordRange): PassagePoint {
  const text = passageText.split('\n')[paragraph - 1] ?? '';
  const precedingWords = text.split(' ', Math.max(0, fromWord - 1 - MARGIN_WORD_COUNT));
  const precedingLength = normalizeText(precedingWords.join(' ')).length;
  return {paragraph, share: precedingLength / Math.max(1, normalizeText(text).length)};
}

/** Returns undefined until the paragraph of `point` is measured. */
export function getPointOffset(
  boxes: readonly ParagraphBox[],
  point: PassagePoint,
): number | undefined {
  const box = boxes[point.paragraph - 1];
  return box && box.y + point.share * box.height;
}

/** The inverse of `getPointOffset`. The gap above a paragraph belongs to that paragraph. */
export function getPointAtOffset(
  boxes: readonly ParagraphBox[],
  offset: number,
): PassagePoint | undefined {
  const passedCount = boxes.filter(({y, height}) => y + height <= offset).length;
  const index = Math.min(passedCount, boxes.length - 1);
  const box = boxes[index];
  return box && {paragraph: index + 1, share: (offset - box.y) / box.height};
}
