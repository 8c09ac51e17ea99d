import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {isInLibrary} from '../../data/database/imports/copies.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {readSermonFile, readSermonText} from '../../logic/import/index.js';
import {readListedFile} from '../../logic/import/listFiles.js';
import {withPrimary} from '../../logic/import/clues/chooseReferences.js';
import {sermonFields, settledDate} from '../../logic/import/sermonFields.js';
import {surroundingWords} from '../../logic/import/surroundingWords.js';

/** One pasted or picked sermon, from its proposal to the Editor. */
export default function useSingleSermon() {
  const navigation = useNavigation();
  const {db} = useLibrary();
  const [proposal, setProposal] = useState(null);
  const [isEdited, setIsEdited] = useState(false);
  const [isAsking, setIsAsking] = useState(false);
  const [undecoded, setUndecoded] = useState(null);

  async function propose(sermon) {
    setProposal({
      ...sermon,
      words: surroundingWords(sermon),
      isCopy: await isInLibrary(db, sermon),
    });
  }

  async function readFile(listed) {
    const file = {name: listed.name, bytes: await readListedFile(listed)};
    try {
      await propose(await readSermonFile(file));
    } catch (error) {
      if (error.code !== 'encoding_unknown') {
        throw error;
      }
      setUndecoded(file);
    }
  }

  const decoding = useMutation({
    async mutationFn(encoding) {
      await propose(await readSermonFile({...undecoded, encoding}));
      setUndecoded(null);
    },
  });

  function confirm({title, dateOrder, unticked, main}) {
    const {references, date, unclearDate} = proposal;
    const linked = references.filter((reference) => !unticked.has(reference));
    const prefill = sermonFields({
      ...proposal,
      title,
      date: settledDate(date, unclearDate, dateOrder),
      references: withPrimary(linked, main),
    });
    navigation.replace('SermonEditor', {prefill});
  }

  function clear() {
    setIsAsking(false);
    setProposal(null);
  }

  return {
    proposal,
    readFile,
    readText: (text) => propose(readSermonText(text)),
    confirm,
    setIsEdited,
    goBack: isEdited ? () => setIsAsking(true) : clear,
    leaving: {
      visible: isAsking,
      onClose: () => setIsAsking(false),
      onConfirm: clear,
    },
    encoding: undecoded && {
      samples: [undecoded],
      choice: decoding,
      onClose() {
        decoding.reset();
        setUndecoded(null);
      },
    },
  };
}
