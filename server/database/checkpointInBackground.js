import {Worker} from 'node:worker_threads';

/**
 * SQLite copies its write-ahead log into the database during a commit, which holds
 * up every request. A second thread does most of that copying first. Commits
 * are flushed to the log as before, and nothing depends on the thread.
 */
export function checkpointInBackground(app, file) {
  let worker;
  let exited;
  app.addHook('onListen', async () => {
    worker = new Worker(new URL('./checkpointWorker.js', import.meta.url), {
      workerData: file,
    });
    worker.on('error', (err) =>
      app.log.warn({err}, 'checkpoints are back on the main thread'),
    );
    exited = new Promise((resolve) => worker.once('exit', resolve));
  });
  app.addHook('onResponse', (request, reply, done) => {
    if (request.method !== 'GET') {
      worker?.postMessage('written');
    }
    done();
  });
  app.addHook('onClose', async () => {
    worker?.postMessage('stop');
    await exited;
  });
}
