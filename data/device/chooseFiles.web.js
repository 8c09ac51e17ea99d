/** Opens the browser's file dialog. Call it straight from a tap, or it stays shut. */
export function chooseFiles({accept = '', multiple = false}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  // Safari loses the choice unless the input is in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(
        [...input.files].map((blob) => ({
          name: blob.name,
          size: blob.size,
          blob,
        })),
      );
      input.remove();
    };
    input.click();
  });
}
