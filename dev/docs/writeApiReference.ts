import { writeFileSync } from 'node:fs'

import { renderApiReference } from './apiReference'

writeFileSync('docs/api-reference.md', renderApiReference())
