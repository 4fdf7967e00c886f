import {
  getPointAtOffset,
  getPointOffset,
  getWordPoint,
} from '../../../src/screens/Reader/lib/paragraphGeometry';

const BOXES = [
  {y: 0, height: 100},
  {y: 112, height: 200},
];

test.each([0, 50, 105, 212, 900])('offset %i converts to a point and back', offset => {
  expect(getPointOffset(BOXES, getPointAtOffset(BOXES, offset)!)).toBeCloseTo(offset);
});

test('the gap above a paragraph belongs to it', () => {
  expect(getPointAtOffset(BOXES, 111)?.paragraph).toBe(2);
});

test('a paragraph that the passage no longer has gives no offset', () => {
  expect(getPointOffset(BOXES, {paragraph: 3, share: 0})).toBeUndefined();
});

test("a word's point is slightly above it, and niqqud takes no width", () => {
  const passageText = `x\n${'גָּדֵר '.repeat(50)}${'גדר '.repeat(50)}`;
  const point = getWordPoint(passageText, {paragraph: 2, fromWord: 51, toWord: 51});
  expect(point).toEqual({paragraph: 2, share: expect.closeTo(0.47)});
});
