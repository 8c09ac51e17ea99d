import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useProfilePhoto} from '../../data/attachments/useProfilePhoto.js';
import {readProfile} from '../../data/database/profile.js';
import {updateSermon} from '../../data/database/sermons.js';
import {copyText} from '../../data/device/clipboard.js';
import {useIsAccountLost, useLibrary} from '../../data/store/LibraryContext.js';
import {
  useLibraryMutation,
  useLibraryQuery,
} from '../../data/store/libraryQueries.js';
import {useSermonSearch} from '../../data/store/useSermonSearch.js';
import {profileLink} from '../../logic/profileLink.js';
import {useProfileForm} from './useProfileForm.js';

function useSermonChooser(published) {
  // The Library's list leaves these out. They are noted on opening, so that one stays when it is unticked.
  const [archived, setArchived] = useState(null);
  const isOpen = archived !== null;
  const [query, setQuery] = useState('');
  const publishing = useLibraryMutation((db, {id, is_public}) =>
    updateSermon(db, id, {is_public}),
  );
  const results = useSermonSearch({query, enabled: isOpen});
  return {
    isOpen,
    open: () =>
      setArchived(published.filter(({status}) => status === 'archived')),
    close: () => setArchived(null),
    query,
    setQuery,
    results,
    archived: isOpen && !results.isSearch ? archived : [],
    publish: publishing.mutate,
    error: publishing.error?.message,
  };
}

export function usePublicProfile() {
  const navigation = useNavigation();
  const {api} = useLibrary();
  const isLost = useIsAccountLost();
  const stored = useLibraryQuery({
    key: ['profile'],
    read: readProfile,
    select: (data) => (isLost ? {...data, visibility: 'lost'} : data),
  });
  const profile = stored.data?.profile;
  const form = useProfileForm(profile);
  const photo = useProfilePhoto(form.photoKey);
  const url = profile?.enabled && profileLink(api.serverUrl, profile.slug);

  return {
    stored,
    form,
    photo: {
      ...photo,
      isSet: Boolean(form.photoKey),
      choose: async () =>
        form.setPhotoKey((await photo.choose()) ?? form.photoKey),
      remove: () => form.setPhotoKey(null),
    },
    chooser: useSermonChooser(stored.data?.published),
    url,
    copying: useMutation({mutationFn: async (text) => copyText(text)}),
    preview: () => navigation.push('ProfilePreview', {url}),
  };
}
