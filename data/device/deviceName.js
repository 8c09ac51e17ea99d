import {getDeviceName, getModel} from 'react-native-device-info';
import {LIMITS} from '../../logic/contract/limits.js';

// What the library answers when it has no name, and all that iOS 16 tells an app.
const VAGUE_NAME = /^(unknown|iPhone|iPad|\s*)$/;

export async function readDeviceName() {
  const name = await getDeviceName().catch(() => '');
  return [...(VAGUE_NAME.test(name) ? getModel() : name)]
    .slice(0, LIMITS.shortText)
    .join('');
}
