import {EMAIL_PATTERN} from './contract/accounts.js';
import {isLongerThan, LIMITS} from './contract/limits.js';
import {textProblem} from './contract/textRules.js';
import {t} from './wording/index.js';

const SERVER_ADDRESS =
  /^(?:(https?):\/\/)?([^\s/?#@:]+(?::\d+)?|\[[\d:a-f]+\](?::\d+)?)((?:\/[^\s?#]*)?)$/i;

const required = (field) => t('common.required', {field});

/** The address as requests use it, or null if it is none. Without a scheme it is HTTPS. */
export function readServerAddress(text) {
  const [, scheme = 'https', host, path] =
    SERVER_ADDRESS.exec(text.trim()) ?? [];
  return host
    ? `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '')
    : null;
}

// Each gives the reason why a value will not do, or null.

export function serverProblem(text, allowsPlainHttp) {
  const address = readServerAddress(text);
  if (!address) {
    return t('welcome.badServer');
  }
  return allowsPlainHttp || address.startsWith('https:')
    ? null
    : t('welcome.plainHttp');
}

export function emailProblem(email) {
  if (!email.trim()) {
    return required(t('welcome.email'));
  }
  return email.length <= LIMITS.email && EMAIL_PATTERN.test(email)
    ? null
    : t('welcome.badEmail');
}

export function passwordProblem(password, isNew) {
  if (!password) {
    return required(t('welcome.password'));
  }
  const {passwordMin: least, passwordMax: most} = LIMITS;
  const fits =
    isLongerThan(password, least - 1) && !isLongerThan(password, most);
  return fits || !isNew ? null : t('welcome.badPassword', {least, most});
}

export const displayNameProblem = (name) =>
  name.trim()
    ? textProblem('public_profiles', 'display_name', name)
    : required(t('common.fields.display_name'));

const ruleFrom = (problemOf) => ({
  validate: (value) => problemOf(value) ?? true,
});

/** The rules of the account forms' fields, as react-hook-form takes them. */
export const ACCOUNT_RULES = {
  email: ruleFrom(emailProblem),
  password: ruleFrom((password) => passwordProblem(password, false)),
  newPassword: ruleFrom((password) => passwordProblem(password, true)),
  display_name: ruleFrom(displayNameProblem),
};
