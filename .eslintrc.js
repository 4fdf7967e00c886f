/** From the top down: a layer imports only from its own level or below. */
const LAYERS = ['app', 'navigation', 'screens', 'features', 'entities', 'shared'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

const HEX_COLOR = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Take colours from the theme.',
};
const HEBREW_JSX = {
  selector: ':matches(JSXText, JSXAttribute > Literal)[value=/[א-ת]/]',
  message: 'Take words from i18next.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'generated/', 'test-results/'],
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {target: './src', from: ['./bench', './dev', './scripts', './test']},
        ],
      },
    ],
    'import/no-duplicates': 'error',
    'import/order': ['error', {alphabetize: {order: 'asc', caseInsensitive: true}}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      files: ['src/**'],
      rules: {'no-console': 'error', 'no-restricted-syntax': ['error', HEX_COLOR, HEBREW_JSX]},
    },
    {files: ['src/shared/ui/theme/**'], rules: {'no-restricted-syntax': 'off'}},
    {
      files: ['test/**'],
      env: {jest: true},
      rules: {'@typescript-eslint/explicit-function-return-type': 'off'},
    },
  ],
};
