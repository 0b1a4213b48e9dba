import {
  createHash,
  randomBytes,
  randomUUID,
  scrypt,
  timingSafeEqual,
} from 'node:crypto';

import type {Secrets} from './api/apiTypes';

/** Stored with each hash, so that it can be raised without locking anyone out. */
const COST = {N: 2 ** 15, r: 8, p: 3};

type Recipe = typeof COST & {salt: string};

const derive = (password: string, {salt, N, r, p}: Recipe) =>
  new Promise<Buffer>((resolve, reject) =>
    // Keyboards differ in how they encode an accent.
    scrypt(
      password.normalize('NFKC'),
      salt,
      32,
      {N, r, p, maxmem: 256 * N * r},
      (error, key) => (error ? reject(error) : resolve(key)),
    ),
  );

const newRecipe = () => ({...COST, salt: randomBytes(16).toString('base64')});

export const secrets: Secrets = {
  newId: randomUUID,
  newToken: () => randomBytes(32).toString('base64url'),
  digest: text => createHash('sha256').update(text).digest('hex'),

  hashPassword: async password => {
    const recipe = newRecipe();
    const key = await derive(password, recipe);
    return JSON.stringify({scrypt: recipe, key: key.toString('base64')});
  },

  checkPassword: async (password, hash) => {
    const stored: {scrypt: Recipe; key: string} | null = JSON.parse(
      hash ?? 'null',
    );
    const key = await derive(password, stored?.scrypt ?? newRecipe());
    return (
      stored !== null && timingSafeEqual(key, Buffer.from(stored.key, 'base64'))
    );
  },
};
