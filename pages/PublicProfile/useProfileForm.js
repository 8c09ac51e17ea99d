import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {saveProfile} from '../../data/database/profile.js';
import {useLibrary} from '../../data/store/LibraryContext.js';
import {useLibraryMutation} from '../../data/store/libraryQueries.js';
import {useKeptTyping} from '../common/useKeptTyping.js';
import {useLeaveGuard} from '../common/useLeaveGuard.js';
import {textRules} from '../../logic/contract/textRules.js';
import {slugProblem, suggestSlug, tidySlug} from '../../logic/profileLink.js';

const SLUG_CHECK_MS = 5000;

const RULES = {
  slug: {validate: (slug) => slugProblem(slug) ?? true},
  display_name: textRules('public_profiles', 'display_name'),
  role: textRules('public_profiles', 'role'),
  bio: textRules('public_profiles', 'bio'),
};

const formValues = (profile, account) => ({
  slug: profile?.slug ?? suggestSlug(account.display_name),
  display_name: profile?.display_name ?? account.display_name,
  role: profile?.role ?? '',
  bio: profile?.bio ?? '',
  photo_key: profile?.photo_key ?? null,
});

// Without signal the name cannot be checked, and the next sync decides.
const refuseTakenSlug = (api, slug) =>
  api
    .request(`/profile/slug/${slug}`, {timeoutMs: SLUG_CHECK_MS})
    .catch((error) => {
      if (error.code === 'slug_taken') {
        throw error;
      }
    });

/** The profile's fields. `profile` is the stored row, or null before the first save. */
export function useProfileForm(profile) {
  const {api, account} = useLibrary();
  const stored = formValues(profile, account);
  const form = useForm({values: stored, resetOptions: {keepDirtyValues: true}});
  useKeptTyping(form);
  // The form follows what is pulled, but for a field that is being typed in.
  const seenBio = useRef();
  if (!form.formState.dirtyFields.bio) {
    seenBio.current = stored.bio;
  }

  const saving = useLibraryMutation(
    async (db, fields) => {
      const slug = fields.slug ?? (!profile && stored.slug);
      if (slug) {
        await refuseTakenSlug(api, slug);
      }
      await saveProfile(db, fields, {...stored, bio: seenBio.current});
    },
    {
      onError: ({code, message}) =>
        code === 'slug_taken' &&
        form.setError('slug', {message}, {shouldFocus: true}),
    },
  );

  // Whatever was typed while the save ran stays, as unsaved text.
  function markSaved(typed, saved) {
    const typedSince = Object.entries(form.getValues()).filter(
      ([name, value]) => value !== typed[name],
    );
    seenBio.current = saved.bio;
    form.reset(saved, {keepDirtyValues: false});
    typedSince.forEach(([name, value]) =>
      form.setValue(name, value, {shouldDirty: true}),
    );
  }

  const saveWith = (switched) =>
    form.handleSubmit((typed) => {
      const values = {...typed, slug: tidySlug(typed.slug)};
      // Unchanged fields stay out, so that they cannot undo another device's edit.
      const changed = Object.entries(values).filter(
        ([name, value]) => value !== stored[name],
      );
      saving.mutate(
        {...Object.fromEntries(changed), ...switched},
        {onSuccess: () => markSaved(typed, values)},
      );
    })();

  const {isDirty} = form.formState;
  return {
    control: form.control,
    replacedBios: {
      table: 'public_profiles',
      id: account.id,
      control: form.control,
      setValue: form.setValue,
    },
    rules: RULES,
    photoKey: form.watch('photo_key'),
    setPhotoKey: (key) => form.setValue('photo_key', key, {shouldDirty: true}),
    save: () => saveWith(),
    // Switching off must never wait on a field that needs fixing.
    setEnabled: (enabled) =>
      enabled ? saveWith({enabled}) : saving.mutate({enabled}),
    isSaving: saving.isPending,
    isSaved: saving.isSuccess && !isDirty,
    error: saving.error?.code === 'slug_taken' ? null : saving.error?.message,
    leaving: useLeaveGuard(isDirty),
  };
}
