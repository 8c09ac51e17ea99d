import WebPage from '../../components/device/WebPage.js';
import Page from '../../components/layout/Page.js';
import {t} from '../../logic/wording/index.js';

export default function ProfilePreview(props) {
  const {url} = props.route.params;
  return (
    <Page title={t('profile.preview')} scroll={false} testID="profilePreview">
      <WebPage url={url} title={t('profile.title')} />
    </Page>
  );
}
