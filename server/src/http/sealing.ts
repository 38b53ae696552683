import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_END = 12;
const TAG_END = NONCE_END + 16;

const keyOf = (secret: string): Buffer => hash('sha256', secret, 'buffer');

export function seal(text: string, secret: string): Buffer {
  const nonce = randomBytes(NONCE_END);
  const cipher = createCipheriv(CIPHER, keyOf(secret), nonce);
  const body = [cipher.update(text), cipher.final()];
  return Buffer.concat([nonce, cipher.getAuthTag(), ...body]);
}

export function unseal(sealed: Buffer, secret: string): string {
  const cipher = createDecipheriv(CIPHER, keyOf(secret), sealed.subarray(0, NONCE_END));
  cipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
  return Buffer.concat([cipher.update(sealed.subarray(TAG_END)), cipher.final()]).toString();
}
