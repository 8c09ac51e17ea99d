import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useAttachments} from '../../data/attachments/useAttachments.js';
import {listSermonEngagements} from '../../data/database/engagements.js';
import {readTypeSize} from '../../data/database/printing.js';
import {restoreSermon} from '../../data/database/recentlyDeleted.js';
import {
  amendSermon,
  deleteSermon,
  listSeriesSermons,
  readSermon,
  toggleArchived,
  updateSermon,
} from '../../data/database/sermons.js';
import {countVersions} from '../../data/database/versions.js';
import {readLocale} from '../../data/device/locale.js';
import {useDrafts} from '../../data/drafts/useDrafts.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSnackbar} from '../../data/store/useSnackbar.js';
import {useStudySheet} from '../../data/study/useStudySheet.js';
import {splitSections} from '../../logic/manuscript/sections.js';
import {shownStatus} from '../../logic/sermons/status.js';
import {t} from '../../logic/wording/index.js';
import {useSermonMatches} from './useSermonMatches.js';

/** Study help over a saved sermon, where each change is saved at once. */
export function useDetailStudy(sermon, onOpenSermon) {
  const amending = useLibraryMutation((db, changes) =>
    amendSermon(db, sermon, changes),
  );
  return useStudySheet({
    readSermon: () => sermon,
    onChange: amending.mutate,
    onOpenSermon,
    problem: amending.error?.message,
  });
}

async function readDetail(db, sermonId) {
  const [sermon, engagements, versions, typeSize] = await Promise.all([
    readSermon(db, sermonId),
    listSermonEngagements(db, sermonId),
    countVersions(db, sermonId),
    readTypeSize(db),
  ]);
  if (!sermon || sermon.deleted_at) {
    return null;
  }
  const timesPreached = engagements.filter(({is_past}) => is_past).length;
  return {
    sermon,
    engagements,
    timesPreached,
    nextBooking: engagements.filter(({is_past}) => !is_past).pop(),
    status: shownStatus(sermon.status, timesPreached),
    series: sermon.series ? await listSeriesSermons(db, sermon.series) : [],
    versions,
    typeSize,
  };
}

function linksFrom(navigation, sermonId) {
  const list = (title, filters) =>
    navigation.push('SermonList', {title, filters});
  return {
    edit: () => navigation.navigate('SermonEditor', {sermonId}),
    duplicate: () => navigation.navigate('SermonEditor', {copyOf: sermonId}),
    preach: () => navigation.navigate('Pulpit', {sermonId}),
    addEngagement: () => navigation.navigate('EngagementForm', {sermonId}),
    logPreaching: () =>
      navigation.navigate('EngagementForm', {sermonId, isLogging: true}),
    engagement: ({id}) =>
      navigation.navigate('EngagementForm', {engagementId: id}),
    church: ({church, location}) =>
      navigation.push('ChurchHistory', {church, location}),
    sermon: (id) => navigation.push('SermonDetail', {sermonId: id}),
    versions: () => navigation.push('SermonVersions', {sermonId}),
    recentlyDeleted: () => navigation.push('RecentlyDeleted'),
    theme: (theme) => list(theme, {theme}),
    series: (series) => list(series, {series}),
    reference: (reference) => list(reference.label, {reference}),
  };
}

export function useSermonDetail(sermonId, terms) {
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const open = linksFrom(navigation, sermonId);
  const query = useLibraryQuery({
    key: ['sermonDetail', sermonId],
    read: (db) => readDetail(db, sermonId),
  });
  const sermon = query.data?.sermon;
  const manuscript = sermon?.manuscript ?? '';
  const library = useLibrary();
  const showSnackbar = useSnackbar();
  const action = useLibraryMutation(async (db, {run, done}) => {
    const {status} = sermon;
    await run(db);
    showSnackbar(t(`sermonDetail.done.${done}`), {
      onUndo: () => updateSermon(db, sermonId, {status}),
    });
  });
  const deleting = useLibraryMutation((db) => deleteSermon(db, sermonId), {
    onSuccess(_, {title}) {
      showSnackbar(t('sermonDetail.done.deleted', {title}), {
        onUndo: () => restoreSermon(library.db, sermonId),
      });
      setIsDeleting(false);
      navigation.goBack();
    },
  });

  return {
    query,
    sections: useMemo(() => splitSections(manuscript), [manuscript]),
    matches: useSermonMatches(sermon, terms),
    hasDraft: useDrafts().some(({id}) => id === sermonId),
    uses24HourClock: readLocale().uses24HourClock,
    open,
    attachments: useAttachments(sermonId),
    problem: action.error?.message,
    markReady: () =>
      action.mutate({
        run: (db) => updateSermon(db, sermonId, {status: 'ready'}),
        done: 'ready',
      }),
    toggleArchived: () =>
      action.mutate({
        run: (db) => toggleArchived(db, sermon),
        done: sermon.status === 'archived' ? 'unarchived' : 'archived',
      }),
    deletion: {
      isAsking: isDeleting,
      ask: () => setIsDeleting(true),
      cancel: () => setIsDeleting(false),
      confirm: () => deleting.mutate(sermon),
      isBusy: deleting.isPending,
      problem: deleting.error?.message,
    },
  };
}
