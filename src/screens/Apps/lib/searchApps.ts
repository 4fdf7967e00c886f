import {normalizeText, tokenizeText} from '../../../shared/lib/normalizeText';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {HEBREW_APP_NAMES} from './hebrewAppNames';

export interface SearchableApp {
  app: LaunchableApp;
  labelKey: string;
  searchKey: string;
}

/** Also ignores spaces, and whether ו and י are doubled. */
function toSearchKey(text: string): string {
  return normalizeText(text)
    .replaceAll(' ', '')
    .replace(/([וי])\1/g, '$1');
}

/** Returns `apps` sorted by label, with their search keys. */
export function buildAppIndex(apps: readonly LaunchableApp[]): SearchableApp[] {
  const aliasesByWord = new Map(Object.entries(HEBREW_APP_NAMES));
  return apps
    .map(app => {
      const aliases = tokenizeText(`${app.label} ${app.packageName}`).flatMap(
        word => aliasesByWord.get(word)?.split(' ') ?? [],
      );
      const labelKey = toSearchKey(app.label);
      return {
        app,
        labelKey,
        searchKey: [labelKey, ...[app.packageName, ...aliases].map(toSearchKey)].join(' '),
      };
    })
    .sort((first, second) => (first.labelKey < second.labelKey ? -1 : 1));
}

/** Finds the apps that match every word of `query`; matches in the label come first. */
export function searchApps(index: readonly SearchableApp[], query: string): LaunchableApp[] {
  const words = tokenizeText(query).map(toSearchKey);
  const includesAllWords = (key: string): boolean => words.every(word => key.includes(word));
  const matches = index.filter(({searchKey}) => includesAllWords(searchKey));
  return [
    ...matches.filter(({labelKey}) => includesAllWords(labelKey)),
    ...matches.filter(({labelKey}) => !includesAllWords(labelKey)),
  ].map(({app}) => app);
}
