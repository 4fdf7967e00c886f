import {StyleSheet} from 'react-native';
import type {Colors} from './colors';
import {useColors} from './paperTheme';

/** Returns a hook for the style sheet of `factory`, which is built once for each theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new WeakMap<Colors, Styles>();
  return function useSheet(): Styles {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(factory(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
