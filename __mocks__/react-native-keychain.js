import {currentPhone} from '../jest/phone.js';

export const {ACCESSIBLE, ERROR_CODE, STORAGE_TYPE} = jest.requireActual(
  '../node_modules/react-native-keychain/src/enums.ts',
);

export async function setGenericPassword(username, password, options) {
  if (!username || !password) {
    throw new Error('you passed empty or null username/password');
  }
  const {service, storage} = options;
  currentPhone().keychain.set(service, {service, username, password, storage});
  return {service, storage};
}

export const getGenericPassword = jest.fn(
  async ({service}) => currentPhone().keychain.get(service) ?? false,
);

export async function resetGenericPassword({service}) {
  currentPhone().keychain.delete(service);
  return true;
}
