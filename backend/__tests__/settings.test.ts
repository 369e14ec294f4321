import { parseSettings } from '@/config/settings'

const VALID_SETTINGS = {
  DATABASE_URL: 'postgresql://qist@127.0.0.1/qist',
  DATA_KEY: Buffer.alloc(32, 7).toString('base64'),
  SMS_GATEWAY_URL: 'https://sms.example.test/sendsms',
}

test('the default address is loopback', () => {
  expect(parseSettings({ ...VALID_SETTINGS, HOST: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 })
})

test('a trusted proxy allows listening beyond loopback', () => {
  expect(parseSettings({ ...VALID_SETTINGS, HOST: '0.0.0.0', TRUST_PROXY: '127.0.0.0/8, ::1' }).TRUST_PROXY).toEqual([
    '127.0.0.0/8',
    '::1',
  ])
})

test.each([
  [{ DATA_KEY: 'c2hvcnQ=' }, 'DATA_KEY'],
  [{ PORT: 'http' }, 'PORT'],
  [{ HOST: '0.0.0.0' }, 'TRUST_PROXY'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY'],
  [{ TLS_CERT: 'package.json' }, 'TLS_KEY'],
  [{ WEB_ORIGIN: '*' }, 'WEB_ORIGIN'],
  [{ SMS_GATEWAY_URL: 'http://sms.example.test/sendsms' }, 'SMS_GATEWAY_URL'],
  [{ SMS_GATEWAY_URL: 'http://127.0.0.1.example.test/' }, 'SMS_GATEWAY_URL'],
  [{ SMTP_URL: 'smtps://mail.example.test' }, 'MAIL_FROM'],
  [{ SMTP_URL: 'smtp://mail.example.test?ignoreTLS=true', MAIL_FROM: 'qist@example.test' }, 'SMTP_URL'],
])('%j is refused with a message that names %s', (changes, settingName) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, ...changes })).toThrow(settingName)
})
