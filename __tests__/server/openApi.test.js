import Ajv from 'ajv';
import {change, edit, fillLibrary} from '../../jest/httpClient.js';
import {serve} from '../../jest/serverSuite.js';

function problemsWith(value, schema) {
  const ajv = new Ajv({allowUnionTypes: true, validateFormats: false});
  ajv.validate(schema, value);
  return ajv.errors;
}

test('the description fits what sync really sends and takes', async () => {
  const {guest} = await serve();
  const {paths, components} = (await guest.call('GET', '/openapi.json')).body;
  const answerOf = ({responses}) =>
    responses[200].content['application/json'].schema;
  const ruth = await guest.signUp();
  const {sermon, changes} = await fillLibrary(ruth, 'ruth');
  const pushed = await ruth.call('POST', '/sync/push', {
    device_id: 'tablet',
    changes: [
      change('themes', {name: 'Hope'}),
      {
        ...edit(sermon, {updated_at: '2020-01-01T00:00:00Z', notes: 'Stale'}),
        base_updated_at: null,
      },
      null,
    ],
  });
  const pulled = await ruth.call('GET', '/sync/pull');

  expect(pushed.body.results).toMatchObject([
    {outcome: 'applied'},
    {
      outcome: 'superseded',
      row: {title: 'Title ruth'},
      version: {notes: 'Stale'},
    },
    {outcome: 'rejected'},
  ]);
  expect(
    problemsWith(pushed.body, answerOf(paths['/sync/push'].post)),
  ).toBeNull();
  expect(
    problemsWith(pulled.body, answerOf(paths['/sync/pull'].get)),
  ).toBeNull();
  for (const {table, row} of [...changes, ...pulled.body.changes]) {
    expect(problemsWith(row, components.schemas[table])).toBeNull();
  }
});
