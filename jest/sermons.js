import {screen} from '@testing-library/react-native';
import {addSermons} from '../data/database/addSermons.js';
import {library, press} from './app.js';

/** Puts sermons into the running app's library, and opens the first. Resolves to its id. */
export async function openSermon(sermon, ...others) {
  const [id] = await library().db.write((tx) =>
    addSermons(tx, [sermon, ...others]),
  );
  await press(new RegExp(`^${sermon.title}`));
  await screen.findByRole('button', {name: 'Preach'});
  return id;
}
