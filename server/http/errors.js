import {AppError} from '../../logic/contract/AppError.js';

const CODE_BY_STATUS = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};
// From the file system, SQLite and PostgreSQL.
const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const OUT_OF_REACH =
  /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)|SQLITE_(BUSY|IOERR)\w*|08...|53300|57P0.)$/;
// node-postgres gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered|timeout exceeded)/;

export const notFound = (message = 'There is nothing at this address.') =>
  new AppError('not_found', message, {status: 404});

/** What the client is told. An unforeseen error's own message stays private. */
function describeError(error) {
  const {code, message, statusCode} = error;
  if (error instanceof AppError) {
    return {status: error.status ?? 400, code, message};
  }
  if (statusCode >= 400 && statusCode < 500) {
    return {
      status: statusCode,
      code: CODE_BY_STATUS[statusCode] ?? 'invalid_request',
      message,
    };
  }
  if (NO_ROOM.test(code)) {
    return {
      status: 507,
      code: 'server_full',
      message: 'The server has no storage left. Tell whoever runs it.',
    };
  }
  if (OUT_OF_REACH.test(code) || LOST_CONNECTION.test(message)) {
    return {
      status: 503,
      code: 'unavailable',
      message: 'The server cannot reach its storage. Try again shortly.',
    };
  }
  return {
    status: 500,
    code: 'server_error',
    message: 'Something went wrong on the server. Try again shortly.',
  };
}

export function sendError(error, request, reply) {
  const {status, code, message} = describeError(error);
  if (status >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (error.retryAfterSeconds) {
    reply.header('retry-after', error.retryAfterSeconds);
  }
  // Hanging up on a body that is still arriving would hide the answer from its sender.
  reply.removeHeader('connection');
  request.raw.resume();
  return reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({code, message});
}
