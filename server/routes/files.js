import {ALLOWED_MIMES} from '../../logic/attachments/fileTypes.js';
import {AppError} from '../../logic/contract/AppError.js';
import {LIMITS, megabytes} from '../../logic/contract/limits.js';
import {STORAGE_KEY} from '../../logic/contract/tables.js';
import {announceFile, findFile} from '../files/fileRows.js';
import {receiveFile} from '../files/receiveFile.js';
import {sendFile} from '../files/sendFile.js';
import {objectWith} from '../http/validation.js';

const params = objectWith({key: STORAGE_KEY});

// Keys are per owner, so no key can name another account's file.
const keyOf = ({ownerId}, storage_key) => ({owner_id: ownerId, storage_key});

function checkLimits({mime, size_bytes}) {
  if (size_bytes > LIMITS.attachmentBytes) {
    throw new AppError(
      'too_large',
      `A file can be at most ${megabytes(LIMITS.attachmentBytes)} MB.`,
      {status: 413},
    );
  }
  if (!ALLOWED_MIMES.includes(mime)) {
    throw new AppError(
      'unsupported_type',
      'Only PDF, DOCX, TXT, JPEG and PNG files can be stored.',
      {status: 415},
    );
  }
}

async function uploadRoute(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, stream, done) => done(null));

  app.put(
    '/files/:key',
    {schema: {summary: "Send an announced file's bytes as the body", params}},
    async (request) => {
      const {raw} = request;
      // A refused upload is read to its end, or the sender would miss the reason.
      const chunks = raw.iterator({destroyOnReturn: false});
      await receiveFile(
        app,
        keyOf(request, request.params.key),
        chunks,
      ).finally(() => chunks.return().then(() => raw.resume()));
      return {uploaded: true};
    },
  );
}

export default async function fileRoutes(app) {
  app.post(
    '/files',
    {
      schema: {
        summary: 'Announce a file and get its upload target',
        body: objectWith({
          storage_key: STORAGE_KEY,
          mime: {type: 'string', examples: ALLOWED_MIMES},
          size_bytes: {type: 'integer', minimum: 0},
        }),
        response: {
          200: {
            description:
              'Where to send the bytes, unless they are here already',
            ...objectWith({
              uploaded: {type: 'boolean'},
              upload: objectWith({
                url: {type: 'string'},
                method: {type: 'string'},
              }),
            }),
          },
        },
      },
    },
    async (request) => {
      const {storage_key, ...details} = request.body;
      checkLimits(details);
      return {
        uploaded: await announceFile(app, keyOf(request, storage_key), details),
        upload: {url: `/files/${storage_key}`, method: 'PUT'},
      };
    },
  );

  app.register(uploadRoute);

  app.get(
    '/files/:key',
    {compress: false, schema: {summary: 'Download a file', params}},
    async (request, reply) => {
      const file = await findFile(app.db, keyOf(request, request.params.key));
      return sendFile(reply, app.blobs, file);
    },
  );
}
