import {memo, useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  referencesProblem,
  settleReferences,
} from '../../logic/scripture/index.js';
import {primaryReference} from '../../logic/sermons/mainPassage.js';
import {formatCount, t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import WrapRow from '../layout/WrapRow.js';
import FieldFrame from './FieldFrame.js';
import ReferenceChip from './ReferenceChip.js';
import TextField from './TextField.js';

const SHOWN_AT_FIRST = 12;
const SHOWN_PER_TAP = 50;
const SHORTEST_PASTE = 12;
const LONGEST_SINGLE_LINE = 30;

// Swiping and dictation also insert whole words, so a paste must hold a chapter.
const hasChapter = (text) => /[a-z]\W{0,3}\d/i.test(text);
const endsEntry = (text, before) =>
  text.includes('\n') ||
  (text.length - before.length >= SHORTEST_PASTE && hasChapter(text));

/** Of a long list: the latest `count`, the primary, and some of the unparsed. */
function chooseShown(references, primary, count) {
  const earlier = references.slice(0, -count);
  const unparsed = new Set(
    earlier.filter(({book_code}) => !book_code).slice(-count),
  );
  return [
    ...earlier.filter((one) => one === primary || unparsed.has(one)),
    ...references.slice(-count),
  ];
}

/**
 * Scripture references as chips. `value` is `{references, text}`. The text shows
 * as chips while it is typed, and moves into `references` on Return, on a paste
 * and on leaving the field.
 */
function ReferenceField(props) {
  const {value, onChange, error, inputRef, testID = 'references'} = props;
  const {references, text} = value;
  const input = useRef(null);
  useImperativeHandle(inputRef, () => input.current, []);
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const settled = useMemo(
    () => settleReferences({references, text}),
    [references, text],
  );
  const problem = useMemo(() => referencesProblem(settled), [settled]);
  // Half a book's name is no mistake yet, and text over a limit stays as text.
  const chips = problem
    ? references
    : settled.filter(
        (one, index) =>
          index < references.length || one.book_code || hasChapter(one.label),
      );
  const primary = primaryReference(chips);
  const shown = chooseShown(chips, primary, count);

  function settle(typed) {
    const all = settleReferences({references, text: typed});
    onChange(
      referencesProblem(all)
        ? {references, text: typed}
        : {references: all, text: ''},
    );
  }

  function finishTyping() {
    if (text) {
      settle(text);
    }
  }

  // A chip of the text being typed can change only once that text is settled.
  const base = problem ? value : {references: settled, text: ''};
  const without = (reference) =>
    base.references.filter((one) => one !== reference);
  const star = (reference) =>
    onChange({
      ...base,
      references: base.references.map((one) => ({
        ...one,
        is_primary: one === reference && one !== primary,
      })),
    });

  function correct(reference) {
    onChange({
      references: without(reference),
      text: [base.text, reference.label].filter(Boolean).join('; '),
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
            : onChange({references, text: typed})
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
      {shown.length < chips.length && (
        <ActionButton
          kind="plain"
          label={t('scripture.field.showEarlier', {
            count: formatCount(chips.length - shown.length),
          })}
          onPress={() => setCount(count + SHOWN_PER_TAP)}
        />
      )}
      <WrapRow>
        {shown.map((reference) => (
          <ReferenceChip
            key={chips.indexOf(reference)}
            reference={reference}
            isPrimary={reference === primary}
            onStar={() => star(reference)}
            onCorrect={() => correct(reference)}
            onRemove={() => onChange({...base, references: without(reference)})}
            testID={`${testID}.chip`}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

export default memo(ReferenceField);

const styles = StyleSheet.create({input: {minHeight: 48}});
