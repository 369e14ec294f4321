import { execSync } from 'node:child_process'

/** Several suites run the release build as a separate process. */
export default () => {
  execSync('npm run build', { stdio: 'pipe' })
}
