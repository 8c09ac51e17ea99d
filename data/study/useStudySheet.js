import {useState} from 'react';
import {addReferences} from '../../logic/scripture/index.js';
import {withScaffold} from '../../logic/study/withScaffold.js';
import {useStudyHelp} from './useStudyHelp.js';

const NOTHING = {references: [], themes: [], manuscript: ''};

/**
 * Study help for the Editor and Detail: `{open, popup}`, where `popup` is
 * StudyHelpPopup's props. `readSermon()` gives the sermon as it stands, and
 * `onChange` gets `{outline}` or `{references}`.
 */
export function useStudySheet({readSermon, onChange, onOpenSermon, problem}) {
  const [isOpen, setIsOpen] = useState(false);
  const sermon = isOpen ? readSermon() : null;
  const visible = Boolean(sermon);
  const {id, references, themes, manuscript, outline} = sermon ?? NOTHING;
  const help = useStudyHelp({
    sermonId: id,
    references,
    themes,
    manuscript,
    enabled: visible,
  });
  return {
    open: () => setIsOpen(true),
    popup: {
      visible,
      help,
      problem,
      onClose: () => setIsOpen(false),
      onInsertOutline: () => onChange({outline: withScaffold(outline)}),
      onLinkReference: (reference) =>
        onChange({references: addReferences(references, [reference])}),
      onOpenSermon(sermonId) {
        setIsOpen(false);
        onOpenSermon(sermonId);
      },
    },
  };
}
