import { exportApp } from './appBuilds'

console.log('Exporting the release app for Android, iOS and web...')
exportApp('mobile')
console.log('Exporting the dev app for web...')
exportApp('dev')
