import {LIMITS} from './limits.js';

export const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** JSON Schemas for the account forms, which the server checks too. */
export const ACCOUNT_FIELDS = {
  email: {
    type: 'string',
    maxLength: LIMITS.email,
    pattern: EMAIL_PATTERN.source,
  },
  password: {
    type: 'string',
    minLength: LIMITS.passwordMin,
    maxLength: LIMITS.passwordMax,
  },
  // A password that is too short is simply a wrong one.
  current_password: {type: 'string', maxLength: LIMITS.passwordMax},
  display_name: {type: 'string', maxLength: LIMITS.shortText, pattern: '\\S'},
};
