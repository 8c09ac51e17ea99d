import {LIMITS} from '../../logic/contract/limits.js';
import {html} from './html.js';

// Each sentence describes what this code does. Change it when that changes.
const SECTIONS = {
  'What this server keeps': [
    'Your e-mail address, your name, and a scrambled form of your password that cannot be turned back into it.',
    'Your library, so that it can reach your other devices: sermons and their earlier versions, notes, engagements, honoraria, attached files and your profile. With them it keeps the name of the device that made a change, and a random number for that device.',
    'A log of requests that failed, with the time and the internet address that they came from. Whoever runs the server can choose to log every request. The log holds nothing that you wrote.',
  ],
  'Who can see it': [
    'Other users cannot see your library. Whoever runs this server can, and so can any company that stores its data for them: it is not encrypted with a key that only you hold.',
    'Your public profile is off until you switch it on. Anyone with its link then sees your chosen name, role, bio and photo, and the title, summary, passage and last preached date of each sermon that you publish.',
    'The app has no advertising and no tracking. Your e-mail address is used to sign in, and to send a password reset link when you ask for one.',
  ],
  'Crash reports': [
    'The phone app may be built to send crash reports to Firebase Crashlytics, a service of Google. A report names the place in the program that failed, the kind of phone and a random number for the installation. It holds none of your sermons or notes. The browser app sends none.',
  ],
  'Taking it with you, and deleting it': [
    'Export, in Settings, gives you a copy of your library.',
    `A deleted sermon can be restored for ${LIMITS.daysBeforePurge} days, and is then erased.`,
    'Delete account, in Settings, erases your account, library, files and profile from this server. Only a scrambled form of the account’s number stays, so that your other devices can be told to clear their copies.',
    'Backups of the server hold your data until whoever runs it discards them. Ask them how long that is, or anything else about your data.',
  ],
};

export const privacyPage = {
  title: 'Privacy policy',
  content: Object.entries(SECTIONS).map(
    ([heading, paragraphs]) =>
      html`<section class="card">
        <h2>${heading}</h2>
        ${paragraphs.map((text) => html`<p>${text}</p>`)}
      </section>`,
  ),
};
