import {MARGIN} from '../../logic/paper/printedPage.js';

// While this is in the document, web/page.css prints it in place of the app.
const sheet = Object.assign(document.createElement('div'), {id: 'printed'});
const PAGE_STYLE = `<style>@page {
  margin: ${MARGIN}pt;
  @top-center { content: ''; }
  @bottom-center { content: counter(page) ' / ' counter(pages); font: 10pt sans-serif; }
}</style>`;

function layOut(page) {
  sheet.innerHTML = PAGE_STYLE + page;
  document.body.append(sheet);
}

/** Opens the browser's print dialog on `page`, which is HTML. */
export async function printPage(page) {
  layOut(page);
  window.print();
}

/** Until the returned function is called, the browser's own Print prints what `makePage` gives. */
export function watchPrintCommand(makePage) {
  const prepare = () => layOut(makePage());
  window.addEventListener('beforeprint', prepare);
  return () => {
    window.removeEventListener('beforeprint', prepare);
    sheet.remove();
  };
}
