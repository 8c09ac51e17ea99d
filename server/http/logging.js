// Errors from a database carry rows in their other fields, and a reset link
// carries its token in the query, so a log line takes only what is named here.
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    err: ({name, code, message, stack, cause}) => ({
      type: name,
      code: code ?? cause?.code,
      message,
      stack,
    }),
    req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
  },
});

/** Every device syncs often, so a success is logged only at the debug level. */
export function logAnswer(request, reply, done) {
  request.log[reply.statusCode >= 400 ? 'info' : 'debug'](
    {
      req: request,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      ip: request.ip,
    },
    'answered',
  );
  done();
}
