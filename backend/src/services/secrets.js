import { createHash, randomBytes, randomInt } from 'node:crypto';

// Leaves out 0, O, 1, I and L, which readers confuse.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const generateToken = () => randomBytes(32).toString('base64url');

export const generateCode = length =>
    Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

export const hashSecret = secret => createHash('sha256').update(secret).digest();
