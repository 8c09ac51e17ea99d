import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import FormField from '../../components/inputs/FormField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import DiscardPopup from '../../components/popups/DiscardPopup.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import ReplacedTexts from '../common/ReplacedTexts.js';
import LinkCard from './LinkCard.js';
import PhotoField from './PhotoField.js';
import PublishedSermons from './PublishedSermons.js';
import SermonChooser from './SermonChooser.js';
import {usePublicProfile} from './usePublicProfile.js';

const SETTLED = ['off', 'visible'];

export default function PublicProfile() {
  const {stored, form, photo, chooser, url, copying, preview} =
    usePublicProfile();
  const returnKey = useReturnKeys(['slug', 'display_name', 'role', 'bio']);
  const field = (name) => ({
    ...returnKey(name),
    control: form.control,
    name,
    rules: form.rules[name],
  });

  const renderProfile = ({profile, visibility, refusal, published}) => (
    <>
      <Card>
        <CheckRow
          role="switch"
          label={t('profile.enabled')}
          checked={profile?.enabled}
          onChange={form.setEnabled}
        />
        <BodyText small tone="quiet">
          {t('profile.about')}
        </BodyText>
        <Notice
          tone={SETTLED.includes(visibility) ? 'info' : 'warning'}
          message={t(`profile.visibility.${visibility}`)}
        />
        <Notice tone="error" message={refusal} />
      </Card>
      <Card>
        <FormField
          {...field('slug')}
          label={t('profile.slug')}
          hint={t('profile.slugHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          {...field('display_name')}
          label={t('common.fields.display_name')}
          autoCapitalize="words"
        />
        <FormField {...field('role')} label={t('common.fields.role')} />
        <FormField {...field('bio')} label={t('common.fields.bio')} multiline />
        <ReplacedTexts {...form.replacedBios} />
        <PhotoField {...photo} />
        <Notice tone="error" message={form.error} />
        <Notice message={form.isSaved && t('profile.saved')} />
        <ActionButton
          label={t('common.save')}
          busy={form.isSaving}
          onPress={form.save}
        />
      </Card>
      {url && !refusal && (
        <LinkCard url={url} copying={copying} onPreview={preview} />
      )}
      <PublishedSermons published={published} chooser={chooser} />
      <SermonChooser {...chooser} published={published} />
    </>
  );

  return (
    <Page title={t('profile.title')} testID="publicProfile">
      <QueryState query={stored}>{renderProfile}</QueryState>
      <DiscardPopup {...form.leaving} />
    </Page>
  );
}
