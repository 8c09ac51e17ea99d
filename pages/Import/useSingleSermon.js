import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {keepOriginal} from '../../data/attachments/keepOriginal.js';
import {addAttachment} from '../../data/database/attachments.js';
import {
  compareWithLibrary,
  recordImportedFile,
} from '../../data/database/imports/copies.js';
import {joinAwaitingSermon} from '../../data/import/importBatch.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {newId} from '../../logic/contract/ids.js';
import {entryFor} from '../../logic/import/batchEntries.js';
import {withPrimary} from '../../logic/import/clues/chooseReferences.js';
import {readSermonFile, readSermonText} from '../../logic/import/index.js';
import {readListedFile} from '../../logic/import/listFiles.js';
import {sermonFields, settledDate} from '../../logic/import/sermonFields.js';
import {surroundingWords} from '../../logic/import/surroundingWords.js';
import {t} from '../../logic/wording/index.js';

/** One pasted or picked sermon, from its proposal to the Editor. A file that repeats a sermon goes to `onRepeat`. */
export function useSingleSermon({keepsOriginals, onRepeat}) {
  const navigation = useNavigation();
  const {db} = useLibrary();
  const showSnackbar = useSnackbar();
  const [proposal, setProposal] = useState(null);
  const [isEdited, setIsEdited] = useState(false);
  const [isAsking, setIsAsking] = useState(false);

  async function propose(sermon, file) {
    const entry = entryFor(sermon);
    const {copy_of, is_repeat} = await compareWithLibrary(db, entry);
    if (is_repeat && file) {
      const {name, bytes} = file;
      await onRepeat([{name, size: bytes.length, read: () => bytes}]);
    } else {
      const words = surroundingWords(sermon);
      setProposal({...sermon, entry, file, words, isCopy: copy_of !== null});
    }
  }

  async function readFile(listed, encoding) {
    const file = {name: listed.name, bytes: await readListedFile(listed)};
    const sermon = await readSermonFile({...file, encoding}).catch((error) => {
      throw Object.assign(error, {file});
    });
    await propose(sermon, file);
  }

  const confirming = useMutation({
    async mutationFn({title, date, dateOrders, unticked, main}) {
      const {references, unclearDate, entry, file} = proposal;
      const linked = references.filter(({label}) => !unticked.has(label));
      const prefill = sermonFields({
        ...proposal,
        title,
        date: settledDate(date || null, unclearDate, dateOrders),
        references: withPrimary(
          linked,
          linked.find(({label}) => label === main),
        ),
      });
      const joinedId = await joinAwaitingSermon(db, prefill);
      const prefillId = joinedId ?? newId();
      const original = file && keepsOriginals && (await keepOriginal(db, file));
      if (original) {
        await addAttachment(db, prefillId, original);
      }
      if (file) {
        await recordImportedFile(db, prefillId, entry);
      }
      if (joinedId) {
        showSnackbar(t('importing.finished.joined', {count: 1}));
      }
      navigation.replace(
        'SermonEditor',
        joinedId ? {sermonId: joinedId} : {prefill, prefillId},
      );
    },
  });

  function clear() {
    setIsAsking(false);
    setProposal(null);
  }

  return {
    proposal,
    readFile,
    readText: (text) => propose(readSermonText(text)),
    confirming,
    setIsEdited,
    goBack: isEdited ? () => setIsAsking(true) : clear,
    leaving: {
      visible: isAsking,
      onClose: () => setIsAsking(false),
      onConfirm: clear,
    },
  };
}
