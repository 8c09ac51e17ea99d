/**
 * The part of `fetch` that sendJson uses. React Native's own `fetch` hands over
 * each answer in a timer, and Android stops an app's timers while it is in the
 * background, so a background sync would stall at its first request.
 */
export const transport = (url, {method, headers, body, signal}) =>
  new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new TypeError('Network request failed');
    }
    const request = new XMLHttpRequest();
    request.onload = () => {
      const {status, responseText} = request;
      const ok = status >= 200 && status < 300;
      resolve({ok, status, text: async () => responseText});
    };
    request.onerror =
      request.ontimeout =
      request.onabort =
        () => reject(new TypeError('Network request failed'));
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
