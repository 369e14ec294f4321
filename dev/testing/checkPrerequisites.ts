import { createTemporaryDatabase } from '../server/postgres'
import { findChromium } from './chromium'

// Runs before the tests, so that a missing prerequisite gives one sentence and not a failure per test.
try {
  await (await createTemporaryDatabase()).drop()
  findChromium()
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
}
