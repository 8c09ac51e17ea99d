import {StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Tag from '../../components/buttons/Tag.js';
import WrapRow from '../../components/layout/WrapRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatDay} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';

const ICONS = {
  date: 'calendar',
  series: 'bookshelf',
  occasion: 'star-four-points-outline',
  place: 'map-marker-outline',
  fee: 'cash',
};

/** What was found in a file, as tags: any of ICONS' names, and `themes`. */
export default function Findings(props) {
  const {themes, ...found} = props;
  const tags = [
    ...Object.entries(found).map(([name, label]) => [ICONS[name], label]),
    ...(themes ?? []).map((theme) => ['tag-outline', theme]),
  ].filter(([, label]) => label);
  return (
    tags.length > 0 && (
      <WrapRow>
        {tags.map(([icon, label]) => (
          <Tag key={icon + label} icon={icon} label={label} />
        ))}
      </WrapRow>
    )
  );
}

/** Where a file's clues disagree, offers both. `onChoose` is given `{title}`, `{date}` or `{passage}`. */
export function Alternatives(props) {
  const {chosen, alternatives, onChoose} = props;
  const shown = (name, value) =>
    name === 'date' && value ? formatDay(value) : value;
  return Object.entries(alternatives ?? {})
    .filter(([, other]) => other)
    .map(([name, other]) => (
      <WrapRow key={name} testID="import.alternatives">
        <BodyText small bold tone="accent" style={styles.question}>
          {t(`importing.which.${chosen[name] ? name : 'onlyDate'}`)}
        </BodyText>
        {[chosen[name] ?? '', other].map((value) => (
          <ActionButton
            key={value}
            small
            kind="secondary"
            label={shown(name, value) || t('importing.which.neither')}
            onPress={() => onChoose({[name]: value})}
          />
        ))}
      </WrapRow>
    ));
}

const styles = StyleSheet.create({question: {width: '100%'}});
