import {hash, verify} from '@node-rs/argon2';
import {newSecret} from './secrets.js';

const ARGON2ID_COST = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

// Two keyboards can spell one accented letter with different code points.
const normalized = (password) => password.normalize('NFKC');

export function createPasswords(cost = ARGON2ID_COST) {
  let decoy;
  return {
    hash: (password) => hash(normalized(password), cost),
    /** Takes as long without a stored hash, so timing reveals no account. */
    async matches(password, storedHash) {
      decoy ??= hash(newSecret(), cost);
      const decoyHash = await decoy;
      return verify(storedHash ?? decoyHash, normalized(password));
    },
  };
}
