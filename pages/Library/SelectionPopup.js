import {useMemo, useState} from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import MenuRow from '../../components/cards/MenuRow.js';
import OccasionField from '../../components/inputs/OccasionField.js';
import TypeAheadField from '../../components/inputs/TypeAheadField.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {countOf} from '../../logic/tidy/describe.js';
import {nameKey, nameProblem} from '../../logic/tidy/names.js';
import {t} from '../../logic/wording/index.js';
import NameChooser from '../common/NameChooser.js';

const ICONS = {
  addTheme: 'tag-plus-outline',
  removeTheme: 'tag-minus-outline',
  setSeries: 'format-list-numbered',
  setOccasion: 'calendar-star',
  setStatus: 'list-status',
};
const TYPED_KINDS = {
  addTheme: 'theme',
  setSeries: 'series',
  setOccasion: 'occasion',
};

function TypeName({selection, ...frame}) {
  const {step, names, isBusy, apply} = selection;
  const kind = TYPED_KINDS[step];
  const [text, setText] = useState('');
  const [isTried, setTried] = useState(false);
  const known = useMemo(
    () => names.data?.map(({name}) => name) ?? [],
    [names.data],
  );
  const problem = nameProblem(kind, text);
  function submit() {
    setTried(true);
    const keyOf = (name) => nameKey(kind, {name});
    const usual = known.find((name) => keyOf(name) === keyOf(text));
    if (!problem && !isBusy) {
      apply(step, {name: usual ?? text.trim()});
    }
  }
  const field = {
    value: text,
    onChange: setText,
    onSubmitEditing: submit,
    error: isTried && problem,
    most: 8,
  };
  return (
    <Popup
      {...frame}
      footer={
        <>
          <ActionButton
            label={t(`tidy.select.${kind === 'theme' ? 'add' : 'set'}`)}
            busy={isBusy}
            onPress={submit}
          />
          {kind !== 'theme' && (
            <ActionButton
              kind="plain"
              label={t(`tidy.select.clear.${step}`)}
              disabled={isBusy}
              onPress={() => apply(step, {name: ''})}
            />
          )}
        </>
      }
    >
      {kind === 'occasion' ? (
        <OccasionField {...field} ownOccasions={known} />
      ) : (
        <TypeAheadField
          {...field}
          label={t(`library.filters.${kind}`)}
          known={known}
        />
      )}
    </Popup>
  );
}

/** The popup for the step that the selection is at. */
export default function SelectionPopup(props) {
  const {selection} = props;
  const {ids, step, names, isBusy, open, apply} = selection;
  const sermons = countOf('sermons', ids.size);
  const frame = {onClose: selection.close, testID: `library.${step}`};

  if (step === 'menu') {
    return (
      <Popup
        {...frame}
        hasCards
        title={t('tidy.select.changeTitle', {sermons})}
      >
        {Object.entries(ICONS).map(([action, icon]) => (
          <MenuRow
            key={action}
            icon={icon}
            label={t(`tidy.actions.${action}`)}
            onPress={() => open(action)}
          />
        ))}
      </Popup>
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmPopup
        {...frame}
        title={t('tidy.select.deleteTitle', {sermons})}
        message={t('tidy.select.deleteMessage')}
        confirmLabel={t('tidy.deleteWith', {uses: sermons})}
        busy={isBusy}
        onConfirm={() => apply(step)}
      />
    );
  }

  const title = t(`tidy.actions.${step}`);
  if (step === 'removeTheme') {
    return (
      <NameChooser
        {...frame}
        title={title}
        names={names.data}
        empty={names.error?.message ?? t('tidy.select.noThemes')}
        disabled={isBusy}
        onChoose={({name}) => apply(step, {name})}
      />
    );
  }
  if (step === 'setStatus') {
    return (
      <Popup {...frame} hasCards title={title}>
        {['draft', 'ready', 'archived'].map((status) => {
          const name = t(`common.status.${status}`);
          return (
            <MenuRow
              key={status}
              label={name}
              disabled={isBusy}
              onPress={() => apply(step, {name, status})}
            />
          );
        })}
        <BodyText small>{t('tidy.select.preachedHint')}</BodyText>
      </Popup>
    );
  }
  return <TypeName {...frame} title={title} selection={selection} />;
}
