import {currentPhone} from '../../jest/phone.js';

const stored = () => currentPhone().asyncStorage;

export default {
  getItem: async (key) => stored().get(key) ?? null,
  async setItem(key, value) {
    stored().set(key, value);
  },
  async removeItem(key) {
    stored().delete(key);
  },
};
