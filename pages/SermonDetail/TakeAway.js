import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Notice from '../../components/cards/Notice.js';
import RadioGroup from '../../components/inputs/RadioGroup.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {TYPE_SIZES} from '../../logic/paper/printedPage.js';
import {t} from '../../logic/wording/index.js';
import {useTakeAway} from './useTakeAway.js';

/** The header's Print and Share, with their popups, so that using them does not redraw the sermon. */
export default function TakeAway(props) {
  const page = useTakeAway(props.detail);
  const {popup, source, busyWith} = page;
  const button = (name, icon, onPress, kind) => (
    <ActionButton
      kind={kind}
      icon={icon}
      label={t(`paper.actions.${name}`)}
      busy={busyWith === name}
      disabled={Boolean(busyWith) || (name === 'print' && !source)}
      onPress={onPress}
    />
  );
  const isPrinting = popup === 'print';
  return (
    <>
      <IconAction
        icon="printer-outline"
        label={t('paper.print')}
        onPress={() => page.show('print')}
      />
      <IconAction
        icon="share-variant-outline"
        label={t('paper.share')}
        onPress={() => page.show('share')}
      />
      {popup && (
        <Popup
          title={t(`paper.${popup}`)}
          onClose={() => page.show(null)}
          footer={isPrinting && button('print', 'printer-outline', page.print)}
        >
          <Notice tone="error" message={page.problem} />
          {page.sources.length > 1 && (
            <RadioGroup
              label={t('paper.source')}
              options={page.sources}
              labelOf={(name) => t(`common.fields.${name}`)}
              value={source}
              onChange={page.setSource}
            />
          )}
          {isPrinting ? (
            <RadioGroup
              label={t('paper.typeSize')}
              options={TYPE_SIZES}
              labelOf={(size) => t('paper.points', {size})}
              value={page.size}
              onChange={page.setSize}
            />
          ) : (
            <>
              {button('word', 'file-word-outline', page.shareAsWord)}
              {button('text', 'text', page.shareAsText, 'secondary')}
            </>
          )}
          <BodyText small tone="quiet">
            {t(isPrinting && !source ? 'paper.nothing' : 'paper.noNotes')}
          </BodyText>
        </Popup>
      )}
    </>
  );
}
