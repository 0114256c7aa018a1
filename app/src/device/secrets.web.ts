import type { Secrets } from '../data/sync/ports';

/** A browser has no secure store, so each secret gets a key of its own, apart from the cache and the queue. */
export const secrets: Secrets = {
  isSecure: false,
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
