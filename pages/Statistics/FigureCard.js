import Card from '../../components/cards/Card.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';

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
        children
      )}
    </Card>
  );
}
