const GRACE_MS = 30_000;

/** Makes `app.close()` wait for requests in flight, but not for idle connections. */
export function finishRequestsOnClose(app) {
  const {server} = app;
  let inFlight = 0;
  let isClosing = false;
  const hangUp = () => server.closeAllConnections();
  const hangUpIfDone = () => isClosing && inFlight === 0 && hangUp();

  server.on('request', (request, response) => {
    inFlight += 1;
    response.once('close', () => {
      inFlight -= 1;
      hangUpIfDone();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    const deadline = setTimeout(hangUp, GRACE_MS).unref();
    server.once('close', () => clearTimeout(deadline));
    hangUpIfDone();
  });
}
