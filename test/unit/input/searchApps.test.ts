import {describe, expect, it} from '@jest/globals';
import {buildAppIndex, searchApps} from '../../../src/screens/Apps/lib/searchApps';

const LABELS_BY_PACKAGE = {
  'com.whatsapp': 'WhatsApp',
  'com.instagram.barcelona': 'Threads',
  'com.instagram.android': 'Instagram',
  'com.instagram.basel': 'Edits',
  'com.zhiliaoapp.musically': 'TikTok',
  'com.google.android.youtube': 'YouTube',
  'org.example.first': 'שָׁעוֹן',
  'org.example.second': 'תנ״ך יומי',
  'org.example.third': '\u200fמזג־אוויר',
  'org.example.fourth': 'Pokémon (beta)',
};

const INDEX = buildAppIndex(
  Object.entries(LABELS_BY_PACKAGE).map(([packageName, label]) => ({
    packageName,
    label,
    iconUri: '',
  })),
);

function findLabels(query: string): string[] {
  return searchApps(INDEX, query).map(({label}) => label);
}

describe('searchApps', () => {
  it.each([
    ['case', 'WHATSapp', 'WhatsApp'],
    ['outer spaces', '  tiktok ', 'TikTok'],
    ['an added space', 'you tube', 'YouTube'],
    ['a missing space', 'תנךיומי', 'תנ״ך יומי'],
    ['word order', 'יומי תנך', 'תנ״ך יומי'],
    ['niqqud in the label', 'שעון', 'שָׁעוֹן'],
    ['niqqud in the query', 'יוֹמִי', 'תנ״ך יומי'],
    ['a regular letter for a final one', 'שעונ', 'שָׁעוֹן'],
    ['a quote mark for gershayim', 'תנ"ך', 'תנ״ך יומי'],
    ['a single vav and a space for a maqaf', 'מזג אויר', '\u200fמזג־אוויר'],
    ['regular expression syntax', '(beta', 'Pokémon (beta)'],
    ['a missing accent', 'pokemon', 'Pokémon (beta)'],
  ])('tolerates %s', (_name, query, expectedLabel) => {
    expect(findLabels(query)).toEqual([expectedLabel]);
  });

  it.each(['musically', 'com.zhiliaoapp.musically'])('finds the package name %s', query => {
    expect(findLabels(query)).toEqual(['TikTok']);
  });

  it.each([
    ['אינסטגרם', 'Instagram'],
    ['אינסט', 'Instagram'],
    ['ווטסאפ', 'WhatsApp'],
    ['וואצאפ', 'WhatsApp'],
    ['טיק טוק', 'TikTok'],
    ['יוטיוב', 'YouTube'],
  ])('ranks the Hebrew spelling %s as %s first', (query, expectedLabel) => {
    expect(findLabels(query)[0]).toBe(expectedLabel);
  });

  it('ranks a match in the label above one in the package name', () => {
    expect(findLabels('instagram')).toEqual(['Instagram', 'Edits', 'Threads']);
  });

  it('lists every app for a blank query', () => {
    expect(findLabels(' ')).toHaveLength(INDEX.length);
  });

  it('requires every word of the query', () => {
    expect(findLabels('tiktok youtube')).toEqual([]);
  });
});
