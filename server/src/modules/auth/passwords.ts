import { hash, verify } from '@node-rs/argon2';

// Passwords are NFKC-normalized because keyboards differ in how they compose accented letters.

/** Hashes with the library's defaults: Argon2id, 19 MiB, 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time for an undefined `passwordHash`, so timing does not reveal accounts. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize('NFKC'));

  await hashPassword(password);
  return false;
}
