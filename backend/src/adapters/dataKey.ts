import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto'

export interface DataKey {
  id: string
  /** Returns `<key id>.<iv>.<tag>.<ciphertext>`, the last three in base64url. */
  encrypt: (plaintext: string) => string
  decrypt: (encrypted: string) => string
  /** A keyed hash, for values too short to survive a plain one. */
  computeHmac: (value: string) => string
}

const ALGORITHM = 'aes-256-gcm'
const IV_BYTES = 12
const TAG_BYTES = 16

export const getKeyId = (encrypted: string): string => encrypted.slice(0, encrypted.indexOf('.'))

export const createDataKey = (base64Key: string): DataKey => {
  const deriveKey = (purpose: string, byteCount: number): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(base64Key, 'base64'), '', purpose, byteCount))
  const id = deriveKey('key-id', 6).toString('base64url')
  const encryptionKey = deriveKey('encryption', 32)
  const hmacKey = deriveKey('hmac', 32)

  return {
    id,
    encrypt: (plaintext) => {
      const iv = randomBytes(IV_BYTES)
      const cipher = createCipheriv(ALGORITHM, encryptionKey, iv)
      const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()])
      return [id, ...[iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64url'))].join('.')
    },
    decrypt: (encrypted) => {
      const [keyId, iv = '', tag = '', ciphertext = ''] = encrypted.split('.')
      if (keyId !== id) {
        throw new Error(`Value is encrypted with key id ${keyId}, but DATA_KEY has id ${id}`)
      }
      const decipher = createDecipheriv(ALGORITHM, encryptionKey, Buffer.from(iv, 'base64url'), {
        authTagLength: TAG_BYTES,
      })
      decipher.setAuthTag(Buffer.from(tag, 'base64url'))
      return decipher.update(ciphertext, 'base64url', 'utf8') + decipher.final('utf8')
    },
    computeHmac: (value) => createHmac('sha256', hmacKey).update(value).digest('base64url'),
  }
}
