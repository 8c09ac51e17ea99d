import {Platform} from 'react-native';
import app from '../../app.json';

// Android's emulator knows the computer that it runs on as 10.0.2.2.
const DEVELOPMENT_SERVER_URL = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;

/** Empty in a release that was built without one: Welcome then asks for it. */
export const BUILT_IN_SERVER_URL =
  app.serverUrl.replace(/\/+$/, '') || (__DEV__ ? DEVELOPMENT_SERVER_URL : '');
export const CAN_CHANGE_SERVER = true;
export const ALLOWS_PLAIN_HTTP = __DEV__;
