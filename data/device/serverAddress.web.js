export const BUILT_IN_SERVER_URL = window.location.origin;
export const CAN_CHANGE_SERVER = false;
// The browser itself keeps the library from any page but localhost and HTTPS.
export const ALLOWS_PLAIN_HTTP = true;
