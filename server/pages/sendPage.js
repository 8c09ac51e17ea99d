import {hash} from 'node:crypto';
import {palette} from '../../styles/palette.js';
import {html, trusted} from './html.js';
import {stylesheet} from './stylesheet.js';

// Stricter than the app's policy: a page runs no script but its own `script`.
const POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; frame-ancestors 'self'; base-uri 'none'";
const STYLE = trusted(`<style>${stylesheet}</style>`);

/** A page that says one thing. */
export const noticePage = (title, text) => ({
  title,
  content: html`<p class="card">${text}</p>`,
});

export function sendPage(reply, {title, heading, content, script}) {
  const policy = script
    ? `${POLICY}; script-src 'sha256-${hash('sha256', script, 'base64')}'`
    : POLICY;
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
        ${script && trusted(`<script>${script}</script>`)}
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .send(page.text);
}
