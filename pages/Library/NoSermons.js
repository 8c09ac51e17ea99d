import ActionButton from '../../components/buttons/ActionButton.js';
import EmptyState from '../../components/layout/EmptyState.js';
import {t} from '../../logic/wording/index.js';

/** Why the Library has no rows to show, and what to do about it. */
export default function NoSermons(props) {
  const {library, testID} = props;
  const {isEmpty, hasArchived, filters, hasPulled} = library;

  if (!isEmpty) {
    return (
      <EmptyState
        icon="magnify"
        title={t('library.noMatch')}
        hint={t(
          filters.isAnySet ? 'library.noMatchFiltered' : 'library.noMatchHint',
        )}
        testID={testID}
      >
        {filters.isAnySet && (
          <ActionButton
            kind="secondary"
            label={t('library.filters.clear')}
            onPress={filters.clear}
          />
        )}
      </EmptyState>
    );
  }

  // Until the account has been read, nobody knows that it is empty.
  const whyEmpty = hasPulled ? 'empty' : 'notPulled';
  const words = `library.${hasArchived ? 'allArchived' : whyEmpty}`;
  return (
    <EmptyState
      icon="bookshelf"
      title={t(words)}
      hint={t(`${words}Hint`)}
      testID={testID}
    >
      <ActionButton
        icon="plus"
        label={t('library.newSermon')}
        onPress={library.writeSermon}
      />
      <ActionButton
        kind="secondary"
        icon="file-import-outline"
        label={t('library.import')}
        onPress={library.importSermons}
      />
      {hasArchived && (
        <ActionButton
          kind="plain"
          label={t('library.showArchived')}
          onPress={library.showArchived}
        />
      )}
    </EmptyState>
  );
}
