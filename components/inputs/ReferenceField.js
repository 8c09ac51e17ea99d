import {memo, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  distinctLabels,
  referencesProblem,
  settleReferences,
} from '../../logic/scripture/index.js';
import {
  foldedMentions,
  mainPassage,
  primaryReference,
} from '../../logic/sermons/mainPassage.js';
import {t} from '../../logic/wording/index.js';
import MoreReferences from '../buttons/MoreReferences.js';
import WrapRow from '../layout/WrapRow.js';
import FieldFrame from './FieldFrame.js';
import ReferenceChip from './ReferenceChip.js';
import TextField from './TextField.js';

const MOST_NEW_SHOWN = 12;
const SHOWN_PER_TAP = 50;
const SHORTEST_PASTE = 12;
const LONGEST_SINGLE_LINE = 30;

// Swiping and dictation also insert whole words, so a paste must hold a chapter.
const hasChapter = (text) => /[a-z]\W{0,3}\d/i.test(text);
const endsEntry = (text, before) =>
  text.includes('\n') ||
  (text.length - before.length >= SHORTEST_PASTE && hasChapter(text));

/**
 * The chips in view: the main passage, the latest of those added since `opened`, some
 * of the label-only ones, and the first `unfolded` of the rest.
 */
function chooseShown(chips, opened, unfolded) {
  const latest = (some) => some.slice(-MOST_NEW_SHOWN);
  const mentions = new Set(foldedMentions(chips));
  const kept = new Set([
    mainPassage(chips),
    ...latest(chips.filter((one) => !mentions.has(one))),
    ...latest(chips.filter(({book_code}) => !book_code)),
    ...latest(chips.filter(({label}) => !opened.has(label))),
  ]);
  const hidden = new Set(chips.filter((one) => !kept.has(one)).slice(unfolded));
  return chips.filter((one) => !hidden.has(one));
}

/**
 * Scripture references as chips. `value` is `{references, text, place}`. The text
 * shows as chips while it is typed, and moves into `references` on Return, on a paste
 * and on leaving the field: at the end, or at the `place` of a chip that it corrects.
 */
function ReferenceField(props) {
  const {value, onChange, error, inputRef, testID = 'references'} = props;
  const {references, text, place} = value;
  const input = useRef(null);
  useImperativeHandle(inputRef, () => input.current, []);
  const [opened] = useState(() => new Set(references.map(({label}) => label)));
  const [unfolded, setUnfolded] = useState(0);
  const settled = useMemo(
    () => settleReferences({references, text, place}),
    [references, text, place],
  );
  const problem = useMemo(() => referencesProblem(settled), [settled]);
  // Half a book's name is no mistake yet, and text over a limit stays as text.
  const chips = distinctLabels(
    problem
      ? references
      : settled.filter(
          (one) =>
            one.book_code || hasChapter(one.label) || references.includes(one),
        ),
  );
  const primary = primaryReference(chips);
  const shown = chooseShown(chips, opened, unfolded);

  function settle(typed) {
    const all = settleReferences({...value, text: typed});
    onChange(
      referencesProblem(all)
        ? {...value, text: typed}
        : {references: all, text: ''},
    );
  }

  function finishTyping() {
    if (text || place !== undefined) {
      settle(text);
    }
  }

  // A chip of the text being typed can change only once that text is settled.
  const base = problem ? value : {references: settled, text: ''};
  const without = ({label}) =>
    base.references.filter((one) => one.label !== label);
  const star = (reference) =>
    onChange({
      ...base,
      references: base.references.map((one) => ({
        ...one,
        is_primary: one === reference && one !== primary,
      })),
    });

  function correct(reference) {
    const others = without(reference);
    const at = base.references.indexOf(reference);
    onChange({
      references: others,
      text: [base.text, reference.label].filter(Boolean).join('; '),
      place: at < others.length ? at : undefined,
    });
    input.current?.focus();
  }

  return (
    <FieldFrame
      hint={chips.length > 1 && !primary && t('scripture.field.starHint')}
      testID={testID}
    >
      <TextField
        ref={input}
        label={t('common.fields.label')}
        placeholder={t('scripture.field.placeholder')}
        value={text}
        error={problem ?? error}
        onChangeText={(typed) =>
          endsEntry(typed, text)
            ? settle(typed)
            : onChange({...value, text: typed})
        }
        onSubmitEditing={finishTyping}
        onBlur={finishTyping}
        // A one-line input would drop the line breaks of a pasted list.
        multiline
        rows={text.length > LONGEST_SINGLE_LINE ? 3 : 1}
        submitBehavior="submit"
        returnKeyType="done"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
        testID={`${testID}.text`}
      />
      <WrapRow>
        {shown.map((reference) => (
          <ReferenceChip
            key={reference.label}
            reference={reference}
            isPrimary={reference === primary}
            onStar={() => star(reference)}
            onCorrect={() => correct(reference)}
            onRemove={() => onChange({...base, references: without(reference)})}
            testID={`${testID}.chip`}
          />
        ))}
        {shown.length < chips.length && (
          <MoreReferences
            count={chips.length - shown.length}
            onPress={() => setUnfolded(unfolded + SHOWN_PER_TAP)}
          />
        )}
      </WrapRow>
    </FieldFrame>
  );
}

export default memo(ReferenceField);

const styles = StyleSheet.create({input: {minHeight: 48}});
