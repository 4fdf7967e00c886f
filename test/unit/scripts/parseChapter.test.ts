import {describe, expect, it} from '@jest/globals';
import {parseChapter} from '../../../scripts/corpus/parseChapter';

function parseSection(bodyHtml: string) {
  return parseChapter(`<h1>א - גינון</h1><h2>א - השקיה</h2>${bodyHtml}`).sections[0];
}

describe('parseChapter', () => {
  it('takes the title from the first h1', () => {
    expect(parseChapter('<h1>ג - גינון</h1><h1></h1><h1>נספח</h1>').title).toBe('גינון');
  });

  it('drops a footnote mark from the title', () => {
    expect(parseChapter('<h1>גינון<button>1</button></h1>').title).toBe('גינון');
  });

  it('numbers sections by their numerals', () => {
    const {sections} = parseChapter('<h2>ו - השקיה</h2><h2>ח - גיזום</h2><h2>טו - דשא</h2>');
    expect(sections).toMatchObject([
      {number: 6, title: 'השקיה'},
      {number: 8, title: 'גיזום'},
      {number: 15, title: 'דשא'},
    ]);
  });

  it('starts no section at an unnumbered h2', () => {
    const {sections} = parseChapter('<h2>א - השקיה</h2><h2>כלים - מבוא</h2><h2>ב - מעדר</h2>');
    expect(sections.map(({number}) => number)).toEqual([1, 2]);
  });

  it('collapses spaces and line breaks inside a paragraph', () => {
    expect(parseSection('<p> one  two\r\n three&nbsp;four </p>')?.paragraphs).toEqual([
      'one two three four',
    ]);
  });

  it('separates words at a br', () => {
    expect(parseSection('<p>one<br>two</p>')?.paragraphs).toEqual(['one two']);
  });

  it.each([
    ['a footnote mark', '<p>text<button>[1]</button></p>'],
    ['a footnote', '<p>text</p><div id="ftn1"><p>note</p></div>'],
    ['a style', '<p><style>p {color: red}</style>text</p>'],
    ['a picture', '<p><img src="a.png" alt="picture"></p><p>text</p>'],
    ['an empty paragraph', '<p>text</p><p>&nbsp;</p>'],
  ])('drops %s', (_name, html) => {
    expect(parseSection(html)?.paragraphs).toEqual(['text']);
  });

  it('records lead words as word ranges', () => {
    expect(
      parseSection('<p>zero</p><p>one <strong>two three</strong>: four</p>')?.boldRanges,
    ).toEqual([{paragraph: 2, fromWord: 2, toWord: 3}]);
  });
});
