import {useState} from 'react';
import {
  listVersions,
  markVersionReviewed,
  readVersion,
  restoreVersion,
} from '../../data/database/versions.js';
import {readLocale} from '../../data/device/locale.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';

async function readComparison(db, versionId) {
  const [found, {compareVersion}] = await Promise.all([
    readVersion(db, versionId),
    import('../../logic/versions/compareVersion.js'),
  ]);
  return (
    found && {
      version: found.version,
      differences: compareVersion(found.version, found.sermon),
    }
  );
}

export function useSermonVersions(sermonId) {
  const [openId, setOpenId] = useState(null);
  const versions = useLibraryQuery({
    key: ['versions', sermonId],
    read: (db) => listVersions(db, sermonId),
  });
  const comparison = useLibraryQuery({
    key: ['version', openId],
    read: (db) => readComparison(db, openId),
    enabled: Boolean(openId),
  });
  const review = useLibraryMutation((db, id) =>
    markVersionReviewed(db, 'sermons', id),
  );
  const restoring = useLibraryMutation(restoreVersion);

  return {
    uses24HourClock: readLocale().uses24HourClock,
    versions,
    comparison: openId && comparison,
    open({id, is_reviewed}) {
      restoring.reset();
      setOpenId(id);
      if (!is_reviewed) {
        review.mutate(id);
      }
    },
    close: () => setOpenId(null),
    restore: (fields) => restoring.mutate({versionId: openId, fields}),
    restoring,
  };
}
