import {AppError} from '../../logic/contract/AppError.js';
import {PAGING} from '../../logic/contract/paging.js';
import {t} from '../../logic/wording/index.js';

const FIRST_PAGE_BYTES = 256 * 1024;
const SMALLEST_PAGE_BYTES = 16 * 1024;
const QUICK_MS = 2000;
const SLOW_MS = 10_000;
const FIRST_TIMEOUT_MS = 30_000;
const LONGEST_TIMEOUT_MS = 30 * 60_000;
// About what a poor mobile signal carries upstream.
const SLOWEST_BYTES_PER_MS = 4;

const isTime = (text) => typeof text === 'string' && Date.parse(text) >= 0;

/**
 * Sync's requests, sized to the link: pages grow while answers are quick and
 * shrink when they are slow. A single long sermon cannot shrink, so each
 * time-out also gives the next request longer.
 */
export function createLink(api, now) {
  let pageBytes = FIRST_PAGE_BYTES;
  let mostBytes = PAGING.mostBytes;
  let timeoutMs = FIRST_TIMEOUT_MS;

  function resize(bytes) {
    pageBytes = Math.max(
      SMALLEST_PAGE_BYTES,
      Math.floor(Math.min(mostBytes, bytes)),
    );
  }

  async function send(path, {bytes = 0, isFull, isWellFormed, ...options}) {
    const startedAt = now();
    let answer;
    try {
      answer = await api.request(path, {
        ...options,
        timeoutMs: timeoutMs + bytes / SLOWEST_BYTES_PER_MS,
      });
    } catch (error) {
      if (error.code === 'timed_out') {
        resize(pageBytes / 4);
        timeoutMs = Math.min(LONGEST_TIMEOUT_MS, timeoutMs * 2);
      }
      throw error;
    }
    if (!isTime(answer.server_time) || !isWellFormed(answer)) {
      throw new AppError('bad_answer', t('sync.badAnswer'));
    }
    const tookMs = now() - startedAt;
    if (tookMs > SLOW_MS) {
      resize(pageBytes / 2);
    } else if (tookMs < QUICK_MS && isFull(answer)) {
      resize(pageBytes * 2);
    }
    // Taken on arrival, the offset errs towards the past, which the server leaves alone.
    return {...answer, clockOffsetMs: Date.parse(answer.server_time) - now()};
  }

  return {
    pageBytes: () => pageBytes,
    /** A proxy refused a push of this size. */
    noteRefusedSize(bytes) {
      mostBytes = Math.min(mostBytes, bytes / 2);
      resize(pageBytes);
    },
    /** A finished sync shows that the link is usable again. */
    noteSuccess() {
      timeoutMs = FIRST_TIMEOUT_MS;
    },
    push: (body, {bytes, hasMore}) =>
      send('/sync/push', {
        method: 'POST',
        body,
        bytes,
        isFull: () => hasMore,
        isWellFormed: ({results, epoch}) =>
          results?.length === body.changes.length ||
          (body.epoch && epoch && epoch !== body.epoch),
      }),
    pull(query) {
      const text = Object.entries({...query, max_bytes: pageBytes})
        .filter(([, value]) => value)
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
        .join('&');
      return send(`/sync/pull?${text}`, {
        isFull: (page) => page.has_more,
        isWellFormed: (page) =>
          Array.isArray(page.changes) && isTime(page.last_pulled_at),
      });
    },
  };
}
