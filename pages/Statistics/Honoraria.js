import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import BodyText from '../../components/text/BodyText.js';
import {formatMoney} from '../../logic/engagements/money.js';
import {t} from '../../logic/wording/index.js';
import FigureCard, {figureRow} from './FigureCard.js';

const YEARS_AT_FIRST = 3;

export default function Honoraria(props) {
  const {years} = props;
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? years : years.slice(0, YEARS_AT_FIRST);
  return (
    <FigureCard subject="honoraria" isEmpty={!years.length}>
      {shown.map(({year, totals}) => (
        <View key={year} accessible style={styles.row}>
          <BodyText>{year}</BodyText>
          <View style={styles.totals}>
            {totals.map(({currency, total, unpaid}) => (
              <View key={currency}>
                <BodyText bold style={styles.amount}>
                  {formatMoney(total, currency)}
                </BodyText>
                {unpaid !== '0' && (
                  <BodyText small tone="quiet" style={styles.amount}>
                    {t('statistics.unpaidPart', {
                      amount: formatMoney(unpaid, currency),
                    })}
                  </BodyText>
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
      {shown.length < years.length && (
        <ActionButton
          kind="plain"
          label={t('statistics.allHonoraria')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  row: {...figureRow, flexWrap: 'wrap', rowGap: 0},
  totals: {flexGrow: 1, flexShrink: 1, gap: 2},
  amount: {textAlign: 'right'},
});
