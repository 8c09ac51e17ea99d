import {AppError} from '../../logic/contract/AppError.js';

const FIELD_NAMES = {
  email: 'E-mail',
  password: 'Password',
  current_password: 'Current password',
  display_name: 'Display name',
};

/** The schema of an object that must have every one of `required`. */
export const objectWith = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: {...required, ...optional},
});

/** PostgreSQL refuses NUL, and no name or address holds one. */
export const withoutNul = (field) => ({
  ...field,
  not: {type: 'string', pattern: '\\x00'},
});

function describeProblem({keyword, params, message}) {
  const problems = {
    required: 'is required',
    minLength: `must have at least ${params.limit} characters`,
    maxLength: `can have at most ${params.limit} characters`,
    pattern: 'is not valid',
    not: 'is not valid',
  };
  return problems[keyword] ?? message;
}

/** Names the first field at fault, and never repeats its value. */
export function explainInvalid([problem], part) {
  const steps = problem.instancePath.split('/').slice(1);
  const path = [...steps, problem.params.missingProperty]
    .filter(Boolean)
    .join('.');
  const field = FIELD_NAMES[path] ?? (path || `The request's ${part}`);
  return new AppError(
    'invalid_request',
    `${field} ${describeProblem(problem)}.`,
    {status: 400},
  );
}
