import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const EXTENSIONS = ['.ts', '.tsx', '.js', '.mjs'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{ios,android}', 'mobile/expo-env.d.ts', 'test-results']),
  { files: ['mobile/**/*.{ts,tsx,js,mjs}'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node }, rules: { 'no-undef': 'error' } },
  {
    files: ['website/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { ignores: ['mobile/**'], plugins: { import: importPlugin } },
  {
    settings: {
      'import/extensions': EXTENSIONS,
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      'prefer-const': ['error', { ignoreReadBeforeAssign: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // Jest hoists a mock above the imports, so its factory has to load modules itself.
    files: ['mobile/test/**', 'mobile/**/*.test.tsx'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
