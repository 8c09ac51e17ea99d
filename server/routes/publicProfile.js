import {findFile} from '../files/fileRows.js';
import {sendFile} from '../files/sendFile.js';
import {notFound} from '../http/errors.js';
import {createVisitorQueue} from '../http/visitorQueue.js';
import {noticePage, sendPage} from '../pages/sendPage.js';
import {profilePage} from '../pages/profilePage.js';
import {readPublishedProfile} from '../records/publishedProfile.js';
import {readPublishedSermons} from '../records/publishedSermons.js';

const NOT_AVAILABLE = 'This profile is not available';
const SERMONS_PER_PAGE = 50;

const wantsJson = ({headers: {accept = ''}}) =>
  accept.includes('application/json') && !accept.includes('text/html');

// A link that was mangled on its way still opens the profile.
const pageOf = ({query}) =>
  /^[1-9]\d{0,5}$/.test(query.page) ? Number(query.page) : 1;

export default async function publicProfileRoutes(app) {
  const {db} = app;
  const inTurn = createVisitorQueue();

  async function findProfile({params}) {
    const profile = await readPublishedProfile(db, params.slug.toLowerCase());
    const file =
      profile?.photo_key &&
      (await findFile(db, {
        owner_id: profile.id,
        storage_key: profile.photo_key,
      }));
    const isPicture = file?.blob_id && file.mime.startsWith('image/');
    return {profile, photo: isPicture ? file : null};
  }

  /** All that a visitor is ever shown. */
  async function publicFields({profile, photo}, page) {
    const {id, slug, display_name, bio, role} = profile;
    const sermons = await readPublishedSermons(db, id, {
      now: app.now(),
      offset: (page - 1) * SERMONS_PER_PAGE,
      limit: SERMONS_PER_PAGE + 1,
    });
    const linkTo = (number) => `/p/${slug}?page=${number}`;
    return {
      display_name,
      bio,
      role,
      photo_url: photo && `/p/${slug}/photo`,
      sermons: sermons.slice(0, SERMONS_PER_PAGE),
      ...(page > 1 && {previous_url: linkTo(page - 1)}),
      ...(sermons.length > SERMONS_PER_PAGE && {next_url: linkTo(page + 1)}),
    };
  }

  async function showProfile(request, reply) {
    const found = await findProfile(request);
    const shown = found.profile && (await publicFields(found, pageOf(request)));
    reply.header('vary', 'accept');
    if (wantsJson(request)) {
      reply.send(shown || notFound(NOT_AVAILABLE));
    } else if (shown) {
      sendPage(reply, profilePage(shown));
    } else {
      sendPage(
        reply.code(404),
        noticePage(NOT_AVAILABLE, 'Check the link with whoever shared it.'),
      );
    }
  }

  app.get(
    '/p/:slug',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Show a public profile, as a page or, if asked, as JSON',
        description: `It lists ${SERMONS_PER_PAGE} sermons. \`next_url\` and \`previous_url\` lead to the others.`,
      },
    },
    async (request, reply) => {
      await inTurn(() => showProfile(request, reply));
      return reply;
    },
  );

  app.get(
    '/p/:slug/photo',
    {
      config: {isPublic: true},
      schema: {summary: "Get a public profile's photo"},
    },
    async (request, reply) => {
      const {photo} = await inTurn(() => findProfile(request));
      return sendFile(reply, app.blobs, photo);
    },
  );
}
