import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const entry = (key) => ({service: `org.sermonlibrary.app.${key}`});

export async function readSecret(key) {
  const credentials = await getGenericPassword(entry(key));
  return credentials ? credentials.password : null;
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
