import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** The directories of src/. A layer imports only the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'api', 'utils', 'types'];
const PURE_LAYERS = ['utils', 'types'];

const SOURCE_PATTERNS = [
  { regex: '^\\..*/(dev|test|scripts)/', message: 'src/ must not import tooling.' },
  { regex: '^\\..*/native/', message: 'Only index.js imports src/api/native/.' },
];
const REACT_PATTERN = { regex: '^react($|-)', message: 'This layer must not import React.' };

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: { 'no-restricted-imports': ['error', { patterns: [...SOURCE_PATTERNS, ...patterns] }] },
  };
}

function restrictLayerImports(layer, index) {
  const patterns = LAYERS.slice(0, index).map(higherLayer => ({
    regex: `^\\..*/${higherLayer}/`,
    message: `src/${layer} must not import src/${higherLayer}.`,
  }));
  return restrictImports(
    `src/${layer}/**`,
    PURE_LAYERS.includes(layer) ? [...patterns, REACT_PATTERN] : patterns,
  );
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'test-results']),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: 'error' } },
  { files: ['*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    // 'react-hooks/todo' reports syntax for which React Compiler skips a component.
    rules: { 'no-console': 'error', 'react-hooks/todo': 'error' },
  },
  restrictImports('src/*', []),
  LAYERS.map(restrictLayerImports),
);
