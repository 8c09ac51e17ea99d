import {StyleSheet} from 'react-native';
import Card from '../../components/cards/Card.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import {formatMoney} from '../../logic/engagements/money.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';

/** What past engagements still owe, with a switch that lists only those. */
export default function Owed(props) {
  const {totals, isListed, setIsListed} = props;
  const amounts = totals.map(({total, currency}) =>
    formatMoney(total, currency),
  );
  return (
    amounts.length > 0 && (
      <Card style={styles.card}>
        <CheckRow
          testID="engagements.owed"
          role="switch"
          label={t('engagements.owedOnly')}
          detail={amounts.join(' · ')}
          checked={isListed}
          onChange={setIsListed}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: metrics.space, paddingVertical: 4},
});
