import {useEffect, useMemo, useState} from 'react';
import {describeLength, measureText} from '../../logic/manuscript/measure.js';
import {t} from '../../logic/wording/index.js';
import BodyText from './BodyText.js';

const LONGEST_COUNTED_AT_ONCE = 5000;
const PAUSE_MS = 400;

/** Word count and speaking time. A long text is counted when the typing pauses. */
export default function TextLength(props) {
  const {text, ...textProps} = props;
  const [settled, setSettled] = useState(null);
  const isShort = text.length <= LONGEST_COUNTED_AT_ONCE;
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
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
