import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** Forbids value imports from the given directories. API schemas stay importable as types. */
function forbidImports(files, directories) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**', '**/bench/**'] },
    ...directories.map((directory) => ({
      group: [`**/${directory}/**`],
      allowTypeImports: directory === 'api',
    })),
  ];
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  { ignores: ['dist', '**/node_modules', 'src/core/databaseTypes.generated.ts'] },
  eslint.configs.recommended,
  {
    files: ['src/**/*.ts', 'migrations/**/*.ts', 'dev/**/*.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['test/**/*.ts', 'bench/**/*.ts', '*.ts'], extends: [typescriptEslint.configs.strict] },
  forbidImports(['src/**'], []),
  forbidImports(['src/api/**', 'src/jobs/**'], ['repositories']),
  forbidImports(['src/services/**'], ['api', 'jobs']),
  forbidImports(['src/repositories/**'], ['api', 'jobs', 'services', 'integrations']),
  forbidImports(['src/integrations/**', 'src/core/**'], ['api', 'jobs', 'services', 'repositories']),
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\./)', message: 'domain/ imports only its own files.' }] },
      ],
    },
  },
);
