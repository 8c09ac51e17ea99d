import {html} from './html.js';

const longDate = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

const paragraph = (className, text) =>
  text && html`<p class="${className}" dir="auto">${text}</p>`;

const sermonCard = ({title, summary, passage, last_preached}) =>
  html`<li class="card">
    <div>
      <h3 dir="auto">${title}</h3>
      ${paragraph('passage', passage)}
    </div>
    ${paragraph('text', summary)}
    ${paragraph(
      'quiet',
      last_preached && `Preached ${longDate.format(new Date(last_preached))}`,
    )}
  </li>`;

const link = (url, text) => url && html`<a href="${url}">${text}</a>`;

export function profilePage(profile) {
  const {display_name, role, bio, photo_url, sermons, previous_url, next_url} =
    profile;
  const title = display_name.trim() || 'Ministry profile';
  return {
    title,
    heading: [
      photo_url &&
        html`<img
          src="${photo_url}"
          alt="Photo of ${title}"
          width="128"
          height="128"
        />`,
      html`<h1 dir="auto">${title}</h1>`,
      paragraph('role', role),
    ],
    content: [
      paragraph('text', bio),
      sermons.length > 0 &&
        html`<section>
          <h2>Sermons</h2>
          <ul>
            ${sermons.map(sermonCard)}
          </ul>
        </section>`,
      (previous_url || next_url) &&
        html`<nav aria-label="More sermons">
          ${link(previous_url, 'Newer')}${link(next_url, 'Older')}
        </nav>`,
    ],
  };
}
