import {useEffect, useMemo, useState} from 'react';
import {describeLength, measureText} from '../../logic/manuscript/measure.js';
import {t} from '../../logic/wording/index.js';
import BodyText from './BodyText.js';

const LONGEST_COUNTED_AT_ONCE = 5000;
const SHORTEST_PAUSE_MS = 400;
const CHARACTERS_PER_PAUSE_MS = 1000;

/** Word count and speaking time. A long text is counted when the typing pauses. */
export default function TextLength(props) {
  const {text, ...textProps} = props;
  const [settled, setSettled] = useState(null);
  const isShort = text.length <= LONGEST_COUNTED_AT_ONCE;
  useEffect(() => {
    const pause = SHORTEST_PAUSE_MS + text.length / CHARACTERS_PER_PAUSE_MS;
    const timer = setTimeout(() => setSettled(text), pause);
    return () => clearTimeout(timer);
  }, [text]);
  const counted = isShort ? text : settled;
  const description = useMemo(
    () => (counted === null ? null : describeLength(measureText(counted))),
    [counted],
  );
  return (
    <BodyText small tone="quiet" {...textProps}>
      {description ?? t('sermonEditor.length.counting')}
    </BodyText>
  );
}
