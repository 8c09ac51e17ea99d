import {useState} from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import Tag from '../../components/buttons/Tag.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatCount, t} from '../../logic/wording/index.js';

const SHOWN_AT_FIRST = 8;
const SHOWN_PER_TAP = 100;

export default function PublishedSermons(props) {
  const {published, chooser} = props;
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const unshown = published.length - most;
  return (
    <Card title={t('profile.sermons')}>
      <ActionButton
        kind="secondary"
        label={t('profile.choose')}
        onPress={chooser.open}
      />
      <Notice tone="error" message={chooser.error} />
      {!published.length && (
        <BodyText tone="quiet">{t('profile.noSermons')}</BodyText>
      )}
      <WrapRow>
        {published.slice(0, most).map(({id, title}) => (
          <Tag
            key={id}
            label={title}
            onRemove={() => chooser.publish({id, is_public: false})}
          />
        ))}
      </WrapRow>
      {unshown > 0 && (
        <ActionButton
          kind="plain"
          label={t('profile.showMore', {number: formatCount(unshown)})}
          onPress={() => setMost(most + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}
