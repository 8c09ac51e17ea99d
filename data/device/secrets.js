import {
  ACCESSIBLE,
  ERROR_CODE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const entry = (key) => ({service: `org.sermonlibrary.app.${key}`});

// What Android says once its keystore has lost the key. Such a secret counts as
// missing, which leads to signing in again. A locked keychain is only an error.
const LOST = [ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR];

export async function readSecret(key) {
  try {
    const credentials = await getGenericPassword(entry(key));
    return credentials ? credentials.password : null;
  } catch (error) {
    if (LOST.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export async function saveSecret(key, value) {
  await setGenericPassword(key, value, {
    ...entry(key),
    // Background sync runs while the phone is locked, and can show no prompt.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function clearSecret(key) {
  await resetGenericPassword(entry(key));
}
