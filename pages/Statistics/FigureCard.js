import {View} from 'react-native';
import Card from '../../components/cards/Card.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';

/** A row of a card, ruled off from the one above. */
export const figureRow = {
  borderTopColor: palette.seafoam,
  borderTopWidth: 1,
  flexDirection: 'row',
  gap: metrics.space,
  paddingVertical: 6,
};

/** One subject's card, which says how to fill it while it `isEmpty`. */
export default function FigureCard(props) {
  const {subject, isEmpty, children} = props;
  return (
    <Card testID={`statistics.${subject}`} title={t(`statistics.${subject}`)}>
      {isEmpty ? (
        <BodyText small tone="quiet">
          {t(`statistics.none.${subject}`)}
        </BodyText>
      ) : (
        <View>{children}</View>
      )}
    </Card>
  );
}
