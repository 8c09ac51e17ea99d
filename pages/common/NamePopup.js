import {useState} from 'react';
import {FlatList} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import MenuRow from '../../components/cards/MenuRow.js';
import Notice from '../../components/cards/Notice.js';
import TextField from '../../components/inputs/TextField.js';
import {pageContent} from '../../components/layout/Page.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {textProblem} from '../../logic/contract/textRules.js';
import {churchLosses, countOf, usesOf} from '../../logic/tidy/describe.js';
import {findNamesake, nameLabel, nameProblem} from '../../logic/tidy/names.js';
import {t} from '../../logic/wording/index.js';
import NameChooser from './NameChooser.js';

function Menu({tidying, onShow, ...frame}) {
  const {kind, named, open} = tidying;
  const row = (icon, label, onPress, danger) => (
    <MenuRow {...{icon, label, onPress, danger}} />
  );
  return (
    <Popup {...frame} hasCards title={t(`library.matched.${kind}`)}>
      <BodyText bold>{nameLabel(named)}</BodyText>
      <BodyText small>{usesOf(named)}</BodyText>
      {row('pencil-outline', t('tidy.rename'), () => open('rename'))}
      {row('call-merge', t('tidy.mergeInto'), () => open('merge'))}
      {onShow && row('bookshelf', t('tidy.showSermons'), onShow)}
      {row('delete-outline', t('common.delete'), () => open('delete'), true)}
    </Popup>
  );
}

function Rename({tidying, ...frame}) {
  const {kind, names, named, isBusy, rename} = tidying;
  const [name, setName] = useState(named.name);
  const [town, setTown] = useState(named.town ?? '');
  const to = {name: name.trim(), town: town.trim()};
  const problem = nameProblem(kind, name);
  const townProblem = textProblem('engagements', 'location', to.town);
  const namesake = findNamesake(kind, names, to, named);
  const submit = () =>
    !problem && !townProblem && !isBusy && rename(named, namesake ?? to);
  return (
    <Popup
      {...frame}
      title={t('tidy.rename')}
      footer={
        <ActionButton
          label={t(namesake ? 'tidy.merge' : 'tidy.rename')}
          busy={isBusy}
          onPress={submit}
        />
      }
    >
      <TextField
        label={t('tidy.newName')}
        value={name}
        error={problem}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      {kind === 'church' && (
        <TextField
          label={t('tidy.town')}
          value={town}
          error={townProblem}
          onChangeText={setTown}
          onSubmitEditing={submit}
        />
      )}
      <Notice
        message={
          namesake &&
          t('tidy.willMerge', {
            name: nameLabel(namesake),
            uses: usesOf(namesake),
          })
        }
      />
    </Popup>
  );
}

function Merge({tidying, ...frame}) {
  const {names, twins, named, isBusy, rename} = tidying;
  const likely = twins.filter((pair) => pair.includes(named)).flat();
  return (
    <NameChooser
      {...frame}
      title={t('tidy.merge')}
      hint={t('tidy.mergeHint', {name: nameLabel(named)})}
      names={[...new Set([...likely, ...names])].filter((one) => one !== named)}
      empty={t('tidy.nothingToMerge')}
      disabled={isBusy}
      onChoose={(into) => rename(named, into)}
    />
  );
}

function Delete({tidying, ...frame}) {
  const {kind, named, honoraria, isBusy, remove} = tidying;
  const isChurch = kind === 'church';
  const uses = usesOf(named);
  return (
    <ConfirmPopup
      {...frame}
      title={t(`tidy.deleteTitle.${kind}`)}
      message={
        isChurch
          ? churchLosses(named, honoraria.data ?? []).join('\n\n')
          : t('tidy.deleteName', {name: named.name, uses})
      }
      confirmLabel={
        isChurch ? t('tidy.deleteWith', {uses}) : t('common.delete')
      }
      error={honoraria.error?.message}
      busy={isBusy || (isChurch && !honoraria.data)}
      onConfirm={remove}
    />
  );
}

function Twins({tidying, ...frame}) {
  const {twins, isBusy, rename} = tidying;
  const keep = (kept, other) => (
    <ActionButton
      kind="secondary"
      label={t('tidy.twins.keep', {name: nameLabel(kept), uses: usesOf(kept)})}
      disabled={isBusy}
      onPress={() => rename(other, kept)}
    />
  );
  return (
    <Popup {...frame} hasCards scroll={false} title={t('tidy.twins.title')}>
      <FlatList
        data={twins}
        keyExtractor={(pair) => JSON.stringify(pair.map(nameLabel))}
        renderItem={({item: [one, other]}) => (
          <Card>
            {keep(one, other)}
            {keep(other, one)}
          </Card>
        )}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <BodyText small>
            {t(`tidy.twins.${twins.length ? 'hint' : 'none'}`)}
          </BodyText>
        }
      />
    </Popup>
  );
}

const STEPS = {
  menu: Menu,
  rename: Rename,
  merge: Merge,
  delete: Delete,
  twins: Twins,
};

/** The row that heads a list of names while some look alike. */
export function TwinsRow(props) {
  const {twins, openTwins} = props.tidying;
  return (
    <MenuRow
      icon="call-merge"
      label={t('tidy.twins.title')}
      value={countOf('twins.count', twins.length)}
      onPress={openTwins}
    />
  );
}

/** The open popup of `useNameTidying`, if any. `onShow` adds "Show sermons" to its menu. */
export default function NamePopup(props) {
  const {step, close} = props.tidying;
  const Step = STEPS[step];
  return Step && <Step {...props} onClose={close} />;
}
