import {useDeferredValue, useImperativeHandle, useMemo, useState} from 'react';
import {useWatch} from 'react-hook-form';
import TextField from '../../components/inputs/TextField.js';
import FindBar from '../../components/layout/FindBar.js';
import Footer from '../../components/layout/Footer.js';
import {findText} from '../../logic/manuscript/findText.js';
import {t} from '../../logic/wording/index.js';

/** Find, which selects each match in the manuscript. Its `ref` hears the manuscript's keys. */
export default function FindInManuscript(props) {
  const {ref, control, writer, onClose} = props;
  const [sought, setSought] = useState('');
  const [chosen, setChosen] = useState(null);
  const text = useDeferredValue(useWatch({control, name: 'manuscript'}));
  const matches = useMemo(() => findText(text, sought), [text, sought]);
  const position = matches.findIndex(({start}) => start === chosen?.start);

  function moveTo(index) {
    if (matches.length) {
      const match = matches[index % matches.length];
      setChosen(match);
      writer.select(match);
    }
  }

  const next = () => moveTo(position + 1);

  // A second Return must go on to the next match, and not type over this one.
  // A browser's key can be stopped. A phone's cannot, so there the input calls `next`.
  useImperativeHandle(ref, () => ({
    next,
    hearKey(event) {
      const {start, end} = writer.selection();
      const isOnMatch = start === chosen?.start && end === chosen.end;
      if (event.key === 'Enter' && isOnMatch) {
        event.preventDefault();
        next();
      }
    },
  }));

  return (
    <Footer>
      <TextField
        autoFocus
        hideLabel
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        submitBehavior="submit"
        blurOnSubmit={false}
        label={t('sermonEditor.manuscript.sought')}
        placeholder={t('sermonEditor.manuscript.sought')}
        value={sought}
        onChangeText={(typed) => {
          setSought(typed);
          setChosen(null);
        }}
        onSubmitEditing={next}
      />
      <FindBar
        testID="sermonEditor.find"
        position={position}
        total={matches.length}
        onMove={moveTo}
        onClose={onClose}
      />
    </Footer>
  );
}
