import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

/** Applies Reanimated's Babel transform to our own files, as Metro does. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (id.includes('node_modules') || !code.includes("from 'react-native-reanimated'")) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
        retainLines: true,
      });
      return result?.code;
    },
  };
}
