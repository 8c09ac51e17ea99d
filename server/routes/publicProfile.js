import {findFile} from '../files/fileRows.js';
import {sendFile} from '../files/sendFile.js';
import {notFound} from '../http/errors.js';
import {noticePage, sendPage} from '../pages/sendPage.js';
import {profilePage} from '../pages/profilePage.js';
import {readPublishedProfile} from '../records/publishedProfile.js';

const NOT_AVAILABLE = 'This profile is not available';

const wantsJson = ({headers: {accept = ''}}) =>
  accept.includes('application/json') && !accept.includes('text/html');

/** All that a visitor is ever shown. */
const publicFields = ({display_name, bio, role, sermons}, photoUrl) => ({
  display_name,
  bio,
  role,
  photo_url: photoUrl,
  sermons: sermons.map(({title, summary, passage, last_preached}) => ({
    title,
    summary,
    passage,
    last_preached,
  })),
});

export default async function publicProfileRoutes(app) {
  async function findProfile(request) {
    const slug = request.params.slug.toLowerCase();
    const profile = await readPublishedProfile(app.db, slug, app.now());
    const file =
      profile?.photo_key &&
      (await findFile(app.db, {
        owner_id: profile.owner_id,
        storage_key: profile.photo_key,
      }));
    const isPicture = file?.blob_id && file.mime.startsWith('image/');
    return {slug, profile, photo: isPicture ? file : null};
  }

  app.get(
    '/p/:slug',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Show a public profile, as a page or, if asked, as JSON',
      },
    },
    async (request, reply) => {
      const {slug, profile, photo} = await findProfile(request);
      const shown =
        profile && publicFields(profile, photo && `/p/${slug}/photo`);
      reply.header('vary', 'accept');
      if (wantsJson(request)) {
        return shown || notFound(NOT_AVAILABLE);
      }
      const page = shown
        ? profilePage(shown)
        : noticePage(NOT_AVAILABLE, 'Check the link with whoever shared it.');
      return sendPage(reply.code(shown ? 200 : 404), page);
    },
  );

  app.get(
    '/p/:slug/photo',
    {
      config: {isPublic: true},
      schema: {summary: "Get a public profile's photo"},
    },
    async (request, reply) =>
      sendFile(reply, app.blobs, (await findProfile(request)).photo),
  );
}
