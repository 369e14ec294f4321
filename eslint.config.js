import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/__tests__/**', 'e2e/**']

/** Release source never imports dev/, and each layer imports only the layers after it. */
const forbidImports = (files, patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '@qist/dev', ...patterns] }] },
})

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', '**/uniwind-types.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '*.config.ts'],
    languageOptions: {
      parserOptions: {
        project: ['packages', 'backend', 'mobile', 'dev', 'dev/server', 'bench'].map((name) => `${name}/tsconfig.json`),
      },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error', '@typescript-eslint/await-thenable': 'error' },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/**/*.{ts,tsx}', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },

  forbidImports(['packages/**'], ['**/backend/**', '**/mobile/**', 'node:*', 'react*']),
  forbidImports(['backend/**'], ['**/mobile/**']),
  forbidImports(['backend/src/controllers/**', 'backend/src/jobs/**'], ['express', '@/routes/*', '@/middlewares/*']),
  forbidImports(['backend/src/models/**'], ['express', '@/routes/*', '@/controllers/*', '@/jobs/*']),
  forbidImports(['mobile/**'], ['**/backend/**']),
  forbidImports(['mobile/screens/**', 'mobile/hooks/**'], ['**/backend/**', 'axios']),
  forbidImports(['mobile/store/**'], ['**/backend/**', '@/screens/*', '@/components/*', 'axios']),
  forbidImports(
    ['mobile/components/**', 'mobile/services/**'],
    ['**/backend/**', '@/screens/*', '@/store/*', '@/hooks/*', 'react-redux'],
  ),
)
