// A browser has no keychain, so a secret is as private as the library beside it.
const entry = (key) => `secret:${key}`;

export const readSecret = async (key) => localStorage.getItem(entry(key));

export const saveSecret = async (key, value) =>
  localStorage.setItem(entry(key), value);

export const clearSecret = async (key) => localStorage.removeItem(entry(key));
