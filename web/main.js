import {createRoot} from 'react-dom/client';
import App from '../App.js';
import EmptyState from '../components/layout/EmptyState.js';
import {createRuntime} from '../data/createRuntime.js';
import {t} from '../logic/wording/index.js';

const LOCK = 'sermon-library';
// After a reload the old page holds the lock a moment longer.
const PATIENCE_MS = 400;

const root = createRoot(document.getElementById('app'));
const explain = (icon, key) =>
  root.render(
    <EmptyState
      icon={icon}
      title={t(`common.${key}`)}
      hint={t(`common.${key}Hint`)}
    />,
  );

if (window.isSecureContext) {
  // Only one tab can have the database open, so the others wait their turn.
  const waiting = setTimeout(
    () => explain('tab', 'openElsewhere'),
    PATIENCE_MS,
  );
  navigator.locks.request(LOCK, () => {
    clearTimeout(waiting);
    root.render(<App runtime={createRuntime()} />);
    return new Promise(() => {});
  });
  navigator.serviceWorker?.register('/sw.js').catch(() => {});
} else {
  explain('lock-open-alert-outline', 'needsHttps');
}
