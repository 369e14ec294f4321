import { readFileSync } from 'node:fs'

import { build } from 'esbuild'

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'))

await build({
  entryPoints: ['src/index.ts', 'src/setup/grantStaff.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The workspace packages are TypeScript source, so they are bundled.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@qist/')),
  logLevel: 'info',
})
