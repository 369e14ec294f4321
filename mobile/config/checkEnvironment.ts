import { getReleaseApiUrl } from '@/config/environment'

// Runs before an export, so that an unsafe address fails the build and not the app's launch.
console.log(`The app will call ${getReleaseApiUrl()}`)
