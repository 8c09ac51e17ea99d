/** Runs in the page, between the app and the worker that holds its database. */
function interceptStorage() {
  const send = Worker.prototype.postMessage;
  const held = [];
  let fault = sessionStorage.storageFault;
  Worker.prototype.postMessage = function (message) {
    if (fault === 'slow') {
      held.push(() => this.postMessage(message));
    } else if (fault === 'broken') {
      const data = {id: message.id, error: {message: 'disk I/O error'}};
      this.dispatchEvent(new MessageEvent('message', {data}));
    } else {
      send.call(this, message);
    }
  };
  window.setStorageFault = (next) => {
    fault = sessionStorage.storageFault = next;
    held.splice(0).forEach((resend) => resend());
  };
}

export async function allowStorageFaults(page) {
  await page.addInitScript(interceptStorage);
  await page.evaluate(interceptStorage);
}

/** Makes the database 'slow', 'broken' or 'sound', also after a reload. */
export const makeStorage = (page, fault) =>
  page.evaluate((next) => window.setStorageFault(next), fault);
