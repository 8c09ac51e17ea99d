import {Fragment} from 'react';
import {StyleSheet, Text} from 'react-native';
import BodyText from '../../components/text/BodyText.js';
import {palette} from '../../styles/palette.js';

/** Text that shows what restoring would bring back, and what it would strike out. */
export default function Passage(props) {
  const {pieces} = props;
  return (
    <BodyText selectable>
      {pieces.map(({text, side}, index) => (
        <Fragment key={index}>
          {side === 'earlier' && pieces[index - 1]?.side === 'current' && ' '}
          <Text style={styles[side]}>{text}</Text>
        </Fragment>
      ))}
    </BodyText>
  );
}

const styles = StyleSheet.create({
  both: {},
  earlier: {backgroundColor: palette.highlight},
  current: {color: palette.brick, textDecorationLine: 'line-through'},
});
