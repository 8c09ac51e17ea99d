import {palette} from '../../styles/palette.js';
import {html, trusted} from './html.js';
import {stylesheet} from './stylesheet.js';

// Stricter than the app's policy: these pages run no script at all.
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'self'; base-uri 'none'";
const STYLE = trusted(`<style>${stylesheet}</style>`);

/** A page that says one thing. */
export const noticePage = (title, text) => ({
  title,
  content: html`<p class="card">${text}</p>`,
});

export function sendPage(reply, {title, heading, content}) {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${palette.sage}" />
        <meta name="robots" content="noindex, noarchive" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>${heading ?? html`<h1>${title}</h1>`}</header>
        <main>${content}</main>
        <footer>Sermon Library</footer>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', POLICY)
    .send(page.text);
}
