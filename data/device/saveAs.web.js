/** Hands the browser a `blob:` address to download under `name`. */
export function saveAs(uri, name) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}
