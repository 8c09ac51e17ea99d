import {saveAs} from './saveAs.web.js';

const DOWNLOAD_START_MS = 60_000;
// Safari drops a download if the next one starts before it is under way.
const BETWEEN_DOWNLOADS_MS = 1000;

export async function shareFiles(files) {
  for (const [index, {name, blob}] of files.entries()) {
    if (index > 0) {
      await new Promise((resolve) => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
    }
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
