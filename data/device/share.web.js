import {saveAs} from './saveAs.web.js';

const DOWNLOAD_START_MS = 60_000;

export async function shareFiles(files) {
  for (const {name, blob} of files) {
    const uri = URL.createObjectURL(blob);
    saveAs(uri, name);
    // Nothing tells a page when the browser has finished with the address.
    setTimeout(() => URL.revokeObjectURL(uri), DOWNLOAD_START_MS);
  }
}

/** Uses the browser's share sheet where there is one, or else downloads the text. */
export async function shareText({title, text}) {
  try {
    await navigator.share({title, text});
  } catch (error) {
    if (error.name !== 'AbortError') {
      const blob = new Blob([text], {type: 'text/plain'});
      await shareFiles([{name: `${title}.txt`, blob}]);
    }
  }
}
