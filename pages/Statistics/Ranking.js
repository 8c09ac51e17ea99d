import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Touchable from '../../components/buttons/Touchable.js';
import BodyText from '../../components/text/BodyText.js';
import FigureCard, {figureRow} from './FigureCard.js';

// With less room than this for a name, its figure goes below.
const NARROWEST_NAME = 110;

/** Names with their figures. With `onOpen({id})`, each can be tapped. */
export default function Ranking(props) {
  const {subject, rows, onOpen} = props;
  const Row = onOpen ? Touchable : View;
  const flexBasis = NARROWEST_NAME * useWindowDimensions().fontScale;
  return (
    <FigureCard subject={subject} isEmpty={!rows.length}>
      {rows.map(({id, name, figure}) => (
        <Row
          key={id}
          accessible
          {...(onOpen && {onPress: () => onOpen({id})})}
          style={styles.row}
        >
          <BodyText
            tone={onOpen ? 'accent' : 'plain'}
            style={[styles.name, {flexBasis}]}
          >
            {name}
          </BodyText>
          <BodyText small tone="quiet" style={styles.figure}>
            {figure}
          </BodyText>
        </Row>
      ))}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  row: {
    ...figureRow,
    alignContent: 'center',
    alignItems: 'center',
    flexWrap: 'wrap',
  },
  name: {flexGrow: 1, flexShrink: 1},
  figure: {maxWidth: '50%', textAlign: 'right'},
});
