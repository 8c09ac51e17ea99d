import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import BodyText from '../../components/text/BodyText.js';
import {formatDay} from '../../logic/import/phrases.js';
import {NO_DATE_ORDER} from '../../logic/import/sermonFields.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';

/** Asks how to read a date such as 03/04/2019, for a form's `dateOrders`. */
export default function DateOrderQuestion(props) {
  const {control, unclearDate, hint} = props;
  const {written, pattern, readings} = unclearDate;
  const {field, fieldState} = useController({
    control,
    name: `dateOrders.${pattern}`,
    rules: {required: t('importing.dates.unanswered', {written})},
  });
  const question = t('importing.dates.question', {written});
  const choice = (order, label, detail) => (
    <CheckRow
      key={order}
      role="radio"
      label={label}
      detail={detail}
      checked={field.value === order}
      onChange={() => field.onChange(order)}
    />
  );
  return (
    <Card title={question} testID="import.dateOrder">
      {hint && (
        <BodyText small tone="quiet">
          {hint}
        </BodyText>
      )}
      <Notice tone="error" message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={question} style={styles.choices}>
        {Object.entries(readings).map(([order, date]) =>
          choice(order, formatDay(date), t(`importing.dates.${order}`)),
        )}
        {choice(NO_DATE_ORDER, t('importing.dates.none'))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({choices: {gap: metrics.space}});
