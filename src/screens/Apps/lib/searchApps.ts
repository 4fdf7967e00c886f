import {normalizeText, tokenizeText} from '../../../shared/lib/normalizeText';
import type {LaunchableApp} from '../../../shared/native/guardBridge';
import {HEBREW_APP_NAMES} from './hebrewAppNames';

const ALIASES_BY_WORD = new Map(Object.entries(HEBREW_APP_NAMES));

export interface SearchableApp {
  app: LaunchableApp;
  /** The label, then its Hebrew spellings. */
  labelKey: string;
  searchKey: string;
}

/** Also ignores accents, spaces, and whether ו and י are doubled. */
function toSearchKey(text: string): string {
  return normalizeText(text.normalize('NFD'))
    .replace(/[ \u0300-\u036f]/g, '')
    .replace(/([וי])\1/g, '$1');
}

function toKeyWithAliases(name: string): string {
  const aliases = tokenizeText(name).flatMap(word => ALIASES_BY_WORD.get(word)?.split(' ') ?? []);
  return [name, ...aliases].map(toSearchKey).join(' ');
}

/** Returns `apps` sorted by label, with their search keys. */
export function buildAppIndex(apps: readonly LaunchableApp[]): SearchableApp[] {
  return apps
    .map(app => {
      const labelKey = toKeyWithAliases(app.label);
      return {app, labelKey, searchKey: `${labelKey} ${toKeyWithAliases(app.packageName)}`};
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
