import {keepPreviousData, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {AppError} from '../../logic/contract/AppError.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import {listAttachments} from '../database/attachments.js';
import {setUploadState} from '../database/localFiles.js';
import {pickDocuments} from '../device/documentPicker.js';
import {pickImage} from '../device/imagePicker.js';
import {openKept} from '../device/keptFiles.js';
import {useLibrary} from '../store/LibraryContext.js';
import {useLibraryQuery} from '../store/libraryQueries.js';
import {attachFiles} from './attachFiles.js';
import {copyQuery, useKeptFiles} from './useKeptFiles.js';

const PICKERS = {
  manuscript: () => pickDocuments({purpose: 'attachment'}),
  flyer: async () => [await pickImage()].filter(Boolean),
};

/** What an AttachmentPanel needs. The Editor gives its `draft`, as for listAttachments. */
export function useAttachments(sermonId, draft) {
  const library = useLibrary();
  const {db} = library;
  const queryClient = useQueryClient();
  const [problems, setProblems] = useState([]);
  const [openingId, setOpeningId] = useState(null);
  const {data: rows = [], error} = useLibraryQuery({
    key: ['attachments', sermonId, draft],
    placeholderData: keepPreviousData,
    read: (reader) => listAttachments(reader, sermonId, draft),
  });
  // Flyers are fetched for their thumbnails; a document waits until it is opened.
  const flyers = rows.filter(({kind}) => kind === 'flyer');
  const thumbnails = useKeptFiles(flyers);

  // Not a mutation, which starts later: a browser opens its picker only during the tap.
  async function attempt(action) {
    setProblems([]);
    try {
      await action();
    } catch (problem) {
      setProblems([problem]);
    }
  }

  async function add(kind) {
    const limit = LIMITS.attachmentsPerSermon;
    if (rows.length >= limit) {
      throw new AppError(
        'too_many_attachments',
        t('attachments.full', {limit}),
      );
    }
    const files = await PICKERS[kind]();
    setProblems(await attachFiles(db, {sermonId, kind, files, draft}));
  }

  async function open(item) {
    const uri = await queryClient.fetchQuery(copyQuery(library, item));
    await openKept({uri, name: item.file_name, mime: item.mime});
  }

  return {
    items: rows.map((row) => ({
      ...row,
      thumbnail: thumbnails[flyers.indexOf(row)],
      upload_state:
        row.id === openingId && row.upload_state === 'elsewhere'
          ? 'downloading'
          : row.upload_state,
    })),
    problems: error ? [error, ...problems] : problems,
    add: (kind) => attempt(() => add(kind)),
    async open(item) {
      setOpeningId(item.id);
      await attempt(() => open(item));
      setOpeningId(null);
    },
    retry: ({storage_key}) =>
      attempt(() => setUploadState(db, storage_key, 'pending')),
  };
}
