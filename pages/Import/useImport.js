import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {pickDocuments} from '../../data/device/documentPicker.js';
import {readPickedBytes, releasePicked} from '../../data/device/files.js';
import {useLeaveGuard} from '../shared/useLeaveGuard.js';
import {isZip} from '../../logic/import/fileKinds.js';
import {withFileName} from '../../logic/import/importError.js';
import {listFiles} from '../../logic/import/listFiles.js';
import {t} from '../../logic/wording/index.js';
import useBatch from './useBatch.js';
import useReview from './useReview.js';
import useSingleSermon from './useSingleSermon.js';
import useUndo from './useUndo.js';

const asSource = (picked) => ({
  name: picked.name,
  size: picked.size,
  read: (range) => readPickedBytes(picked, range),
});

function currentStep(batch, single) {
  if (batch.progress) {
    return 'progress';
  }
  if (batch.result?.isWhole) {
    return 'finished';
  }
  if (batch.waiting) {
    return 'review';
  }
  return single.proposal ? 'proposal' : 'start';
}

export default function useImport() {
  const navigation = useNavigation();
  const [pasted, setPasted] = useState('');
  const single = useSingleSermon();
  const batch = useBatch();
  const review = useReview(batch);
  const step = currentStep(batch, single);
  const undo = useUndo({
    enabled: step === 'start',
    onUndone: batch.clearResult,
  });

  const picking = useMutation({
    onMutate: () => undo.clearOutcome(),
    async mutationFn(choice) {
      const picked = await choice;
      const only = picked.length === 1 && picked[0];
      try {
        const files = picked.length && (await listFiles(picked.map(asSource)));
        if (only && !isZip(only.name)) {
          await single.readFile(files[0]);
        } else if (files) {
          await batch.read(files);
        }
      } catch (error) {
        throw only ? withFileName(error, only.name) : error;
      } finally {
        await Promise.all(picked.map(releasePicked));
      }
    },
  });
  const pasting = useMutation({
    mutationFn() {
      if (!pasted.trim()) {
        throw new Error(t('importing.start.nothingPasted'));
      }
      return single.readText(pasted);
    },
  });

  // Back steps out of what is under way; only from the start does it leave.
  const goBack = {progress: batch.stop, proposal: single.goBack}[step];
  usePreventRemove(Boolean(goBack), ({data: {action}}) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : goBack(),
  );
  const {church, location} = review.form.formState.dirtyFields;
  const hasTypedPlace = step === 'review' && Boolean(church || location);
  const leaving = useLeaveGuard(
    hasTypedPlace || (!goBack && pasted.trim() !== ''),
  );

  return {
    step,
    single,
    batch,
    review,
    undo,
    encoding: single.encoding ?? review.encoding,
    close: navigation.goBack,
    leaving,
    start: {
      query: batch.query,
      // A browser opens its picker only straight from the tap.
      pick: () => picking.mutate(pickDocuments({purpose: 'import'})),
      isPicking: picking.isPending,
      pickProblem: picking.error?.message,
      pasted,
      paste(text) {
        pasting.reset();
        setPasted(text);
      },
      readPasted: pasting.mutate,
      pasteProblem: pasting.error?.message,
    },
  };
}
