import { compare, hash } from 'bcryptjs';

// Cost 10 takes 1.5 s on Hermes, and no cost protects a 4-digit secret: encryption and lockout do.
const BCRYPT_COST = 6;
/** A well-formed hash that no PIN matches. */
const UNMATCHABLE_HASH = `$2b$0${BCRYPT_COST}$${'.'.repeat(53)}`;

export function hashPin(pin: string): Promise<string> {
  return hash(pin, BCRYPT_COST);
}

/** A null `pinHash` takes as long as a wrong PIN, so timing does not reveal which numbers exist. */
export function comparePin(pin: string, pinHash: string | null): Promise<boolean> {
  return compare(pin, pinHash ?? UNMATCHABLE_HASH);
}
