import {AppError} from '../../logic/contract/AppError.js';
import {t} from '../../logic/wording/index.js';

const TIMEOUT_MS = 30_000;

/** The error for a status with which a proxy says that the server behind it is down, or else null. */
export const serverAway = (status) =>
  status >= 502 && status <= 504
    ? new AppError('unreachable', t('common.serverAway'))
    : null;

function parseAnswer(text) {
  try {
    return text ? JSON.parse(text) : {};
  } catch {
    return null;
  }
}

/**
 * One JSON request. Rejects with an AppError: the server's own `{code, message}`
 * with its `status`, or `unreachable`, `timed_out` or `bad_answer`. Aborting
 * `controller` ends its time early.
 */
export async function sendJson(
  url,
  {
    method = 'GET',
    body,
    headers,
    timeoutMs = TIMEOUT_MS,
    controller = new AbortController(),
    transport = fetch,
  },
) {
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let response;
  let answer;
  try {
    response = await transport(url, {
      method,
      headers: {
        accept: 'application/json',
        ...(body && {'content-type': 'application/json'}),
        ...headers,
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    answer = parseAnswer(await response.text());
  } catch {
    throw controller.signal.aborted
      ? new AppError('timed_out', t('common.timedOut'))
      : new AppError('unreachable', t('common.unreachable'));
  } finally {
    clearTimeout(timer);
  }
  const {ok, status} = response;
  if (ok && answer) {
    return answer;
  }
  if (answer?.code) {
    throw new AppError(answer.code, answer.message, {status});
  }
  // A Wi-Fi sign-in page or a proxy answers in its own words, and is no refusal.
  throw (
    serverAway(status) ??
    new AppError('bad_answer', t('common.badAnswer', {status}), {
      proxyStatus: status,
    })
  );
}
