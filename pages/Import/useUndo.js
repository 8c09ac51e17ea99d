import {useState} from 'react';
import {
  listImports,
  previewUndo,
  undoImport,
} from '../../data/database/imports/history.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';

/** The earlier imports, and undoing one after a question. */
export function useUndo({enabled, onUndone}) {
  const [question, setQuestion] = useState(null);
  const imports = useLibraryQuery({
    key: ['imports'],
    read: listImports,
    enabled: enabled && !question,
  });
  const asking = useLibraryMutation(async (db, id) =>
    setQuestion({id, ...(await previewUndo(db, id))}),
  );
  const undoing = useLibraryMutation(undoImport, {
    onSuccess() {
      setQuestion(null);
      onUndone();
    },
  });
  return {
    imports: imports.data ?? [],
    question,
    ask: asking.mutate,
    dismiss: () => setQuestion(null),
    confirm: () => undoing.mutate(question.id),
    isBusy: undoing.isPending,
    outcome: undoing.data,
    clearOutcome: undoing.reset,
    problem: (imports.error ?? asking.error ?? undoing.error)?.message,
  };
}
