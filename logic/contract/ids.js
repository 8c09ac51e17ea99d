import uuid from 'react-native-uuid';
// react-native-uuid's v5 is not the standard one, and these ids must never change.
import {v5} from 'uuid';

// Stored ids depend on this namespace and on themeKey: neither may ever change.
const NAMESPACE = '6f1d3c0e-8a52-4b7e-9c41-2d5e7a90b3f4';
const {v4} = uuid.default ?? uuid;

export const newId = () => v4();

/** An id that every device works out alike from the same parts. */
export const derivedId = (...parts) => v5(JSON.stringify(parts), NAMESPACE);

/** Themes whose names differ only in case or spacing are one theme. */
export const themeKey = (name) =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();

export const themeId = (ownerId, name) =>
  derivedId('theme', ownerId, themeKey(name));

export const themeLinkId = (sermonId, linkedThemeId) =>
  derivedId('link', sermonId, linkedThemeId);
