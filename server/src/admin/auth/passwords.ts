import { randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from 'node:crypto';
import { promisify } from 'node:util';
import PQueue from 'p-queue';

// One of OWASP's equivalent scrypt settings; it takes 16 MB for each hash.
const COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const GENERATED_PASSWORD_BYTE_COUNT = 15;

const runScrypt = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);
// One hash at a time bounds memory, and leaves the thread pool to other requests.
const hashQueue = new PQueue({ concurrency: 1 });

function deriveKey(password: string, salt: string, cost: ScryptOptions): Promise<Buffer> {
  return hashQueue.add(() => runScrypt(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, cost));
}

export function generatePassword(): string {
  return randomBytes(GENERATED_PASSWORD_BYTE_COUNT).toString('base64url');
}

/** Returns `scrypt:N:r:p:salt:key`. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_BYTE_COUNT).toString('hex');
  const key = await deriveKey(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('hex')].join(':');
}

export async function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  const [, N, r, p, salt = '', expectedKey = ''] = passwordHash.split(':');
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
