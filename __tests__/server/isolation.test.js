import {
  edit,
  fillLibrary,
  httpClient,
  pngBytes,
} from '../../jest/httpClient.js';
import {serve} from '../../jest/serverSuite.js';

const PUBLIC_ROUTES = [
  'GET /auth/new-password',
  'GET /health',
  'GET /openapi.json',
  'GET /p/{slug}',
  'GET /p/{slug}/photo',
  'GET /privacy',
  'POST /auth/new-password',
  'POST /auth/refresh',
  'POST /auth/reset',
  'POST /auth/signin',
  'POST /auth/signout',
  'POST /auth/signup',
];

/** The routes as the server itself lists them, so that a new one is tried too. */
async function listRoutes(guest) {
  const {paths} = (await guest.call('GET', '/openapi.json')).body;
  return Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => ({
        ...operation,
        method: method.toUpperCase(),
        path,
        name: `${method.toUpperCase()} ${path}`,
      })),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** One body with every field that any route takes, all naming the victim's things. */
const bodyAimedAt = ({user}, changes) => ({
  owner_id: user.id,
  email: user.email,
  password: 'not her password',
  current_password: 'nor is this',
  display_name: 'Intruder',
  token: user.id,
  refresh_token: `${user.id}.secret.0.signature`,
  storage_key: 'flyer.png',
  mime: 'image/png',
  size_bytes: 2000,
  device_id: 'device',
  changes: changes.map((earlier) =>
    edit(earlier, {
      owner_id: user.id,
      deleted_at: earlier.row.updated_at,
      ...blanked(earlier.row),
    }),
  ),
});
const blanked = (row) =>
  Object.fromEntries(
    Object.keys(row)
      .filter((name) => `${row[name]}`.startsWith('Private'))
      .map((name) => [name, 'Overwritten']),
  );

test('only the listed routes are public, and each route is described', async () => {
  const routes = await listRoutes((await serve()).guest);

  expect(
    routes.filter(({security}) => !security.length).map(({name}) => name),
  ).toEqual(PUBLIC_ROUTES);
  expect(routes.filter(({summary}) => !summary)).toEqual([]);
  expect(
    routes.filter(({method, requestBody}) => method === 'POST' && !requestBody),
  ).toEqual([]);
});

test.each([
  ['a stranger', ({guest}) => guest],
  [
    'a stranger with her id as a token',
    ({url}, {user}) => httpClient(url, user.id),
  ],
  ['another account', ({guest}) => guest.signUp()],
])('%s gets and changes nothing on any route', async (_, arrive) => {
  const server = await serve();
  const ruth = await server.guest.signUp();
  const {changes, flyer} = await fillLibrary(ruth, 'ruth');
  const before = await ruth.pull();
  const intruder = await arrive(server, ruth);
  const json = bodyAimedAt(ruth, changes);
  const bodies = {POST: json, PATCH: json, PUT: pngBytes(2000, 'intruder')};
  const routes = await listRoutes(server.guest);
  // Deleting goes last, since it ends the other account's sign-in.
  const ordered = [...routes.slice(1), ...routes.slice(1), routes[0]];
  expect(routes[0].name).toBe('DELETE /account');

  for (const {name, method, path, security} of ordered) {
    const address = path
      .replace('{key}', 'flyer.png')
      .replace('{slug}', 'ruth');
    const query = `?owner_id=${ruth.user.id}&token=${ruth.user.id}`;
    const {status, text, bytes} = await intruder.call(
      method,
      address + query,
      bodies[method],
    );
    expect({
      name,
      isFailure: status >= 500,
      isLetIn: !intruder.user && security.length > 0 && status !== 401,
      isLeak: /Private|"access_token":"/.test(text) || bytes.equals(flyer),
    }).toEqual({name, isFailure: false, isLetIn: false, isLeak: false});
  }

  expect(await ruth.pull()).toEqual(before);
  expect((await ruth.call('GET', '/files/flyer.png')).bytes).toEqual(flyer);
  expect((await server.guest.call('GET', '/p/ruth')).text).toContain(
    'Title ruth',
  );
  expect((await server.guest.signIn(ruth.user.email)).user).toEqual(ruth.user);
});
