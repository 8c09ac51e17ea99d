import {useState} from 'react';
import {t} from '../../logic/wording/index.js';
import {readLocalFile, setUploadState} from '../database/localFiles.js';
import {pickImage} from '../device/imagePicker.js';
import {useLibrary} from '../store/LibraryContext.js';
import {useLibraryQuery} from '../store/libraryQueries.js';
import {keepNewFile} from './localCopies.js';
import {useKeptFiles} from './useKeptFiles.js';

const LONGEST_SIDE = 800;

/** The photo is uploaded like an attachment, once a saved profile names its key. */
export function useProfilePhoto(photoKey) {
  const {db} = useLibrary();
  const [problem, setProblem] = useState(null);
  const file_name = t('attachments.photoName');
  const [uri] = useKeptFiles(
    photoKey ? [{storage_key: photoKey, file_name}] : [],
  );
  const {data: copy} = useLibraryQuery({
    key: ['localFile', photoKey],
    read: (reader) => readLocalFile(reader, photoKey ?? ''),
  });

  /** Call straight from a tap. Resolves to the new key, or null if there is none. */
  async function choose() {
    setProblem(null);
    try {
      const picked = await pickImage({longestSide: LONGEST_SIDE});
      return picked && (await keepNewFile(db, picked, 'flyer')).storage_key;
    } catch (error) {
      setProblem(error);
      return null;
    }
  }

  return {
    uri,
    choose,
    problem,
    /** Why the upload failed, if it did. */
    uploadProblem: copy?.problem ?? null,
    retry: () => setUploadState(db, photoKey, 'pending').catch(setProblem),
  };
}
