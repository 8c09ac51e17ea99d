import {LIMITS} from '../../logic/contract/limits.js';
import {html} from './html.js';

const SHOW_PASSWORD = `
const [box, field] = ['show', 'password'].map((id) => document.getElementById(id));
box.onchange = () => (field.type = box.checked ? 'text' : 'password');`;

export const newPasswordPage = ({token, problem}) => ({
  title: 'Choose a new password',
  script: SHOW_PASSWORD,
  content: html`<form class="card" method="post" action="new-password">
    <input type="hidden" name="token" value="${token}" />
    <label for="password">New password</label>
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="new-password"
      minlength="${LIMITS.passwordMin}"
      aria-describedby="hint"
      autocapitalize="none"
      spellcheck="false"
      required
    />
    <label class="tick"><input id="show" type="checkbox" />Show password</label>
    ${problem && html`<p class="problem" role="alert">${problem}</p>`}
    <p class="quiet" id="hint">
      Use at least ${LIMITS.passwordMin} characters. Your devices will ask you
      to sign in again, and they keep any work that has not synced.
    </p>
    <button>Save password</button>
  </form>`,
});
