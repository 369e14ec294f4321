import { readFileSync } from 'node:fs'

import { renderApiReference } from '../docs/apiReference'

test('docs/api-reference.md matches the contract (npm run docs:api rewrites it)', () => {
  expect(readFileSync('docs/api-reference.md', 'utf8')).toBe(renderApiReference())
})
