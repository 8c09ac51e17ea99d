import ActionButton from '../../components/buttons/ActionButton.js';
import Notice from '../../components/cards/Notice.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatMoment} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import {useReplacedTexts} from './useReplacedTexts.js';

/** Under an engagement's notes or the bio: text that another edit replaced, to put back or dismiss. */
export default function ReplacedTexts(props) {
  const {name, uses24HourClock, versions, putBack, dismiss, error} =
    useReplacedTexts(props);
  return versions.map((version) => (
    <Notice
      key={version.id}
      tone="warning"
      message={t(`versions.replaced.${name}`, {
        device: version.device_name || t('versions.anotherDevice'),
        when: formatMoment(version.written_at, uses24HourClock),
      })}
    >
      <BodyText selectable>{version.text}</BodyText>
      <WrapRow>
        <ActionButton
          small
          label={t('versions.putBack')}
          onPress={() => putBack(version)}
        />
        <ActionButton
          small
          kind="secondary"
          label={t('versions.dismiss')}
          onPress={() => dismiss(version)}
        />
      </WrapRow>
      <Notice tone="error" message={error} />
    </Notice>
  ));
}
