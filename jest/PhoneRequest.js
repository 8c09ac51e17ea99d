import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

/** React Native's XMLHttpRequest, over the global `fetch`. A `{uri}` body is read from disk. */
export class PhoneRequest {
  headers = {};
  controller = new AbortController();

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.controller.abort();
  }

  async send(body) {
    const {method, headers, controller} = this;
    try {
      const response = await fetch(this.url, {
        method,
        headers,
        body: body?.uri ? readFileSync(fileURLToPath(body.uri)) : body,
        signal: controller.signal,
      });
      this.status = response.status;
      this.responseText = await response.text();
    } catch {
      (controller.signal.aborted ? this.onabort : this.onerror)();
      return;
    }
    this.onload();
  }
}
