import {memo, useCallback, useDeferredValue, useMemo} from 'react';
import {useController, useWatch} from 'react-hook-form';
import CheckRow from '../../components/inputs/CheckRow.js';
import FormField from '../../components/inputs/FormField.js';
import PickerField from '../../components/inputs/PickerField.js';
import {currencyChoices, formatMoney} from '../../logic/engagements/money.js';
import {readAmount} from '../../logic/engagements/readAmount.js';
import {t} from '../../logic/wording/index.js';
import FieldPair from './FieldPair.js';

function HonorariumFields(props) {
  const {control, decimalSeparator} = props;
  const amount = useWatch({control, name: 'amount'});
  const {field: paid} = useController({control, name: 'paid'});
  const {field: currency} = useController({
    control,
    name: 'currency',
    rules: {deps: ['amount']},
  });
  const read = (text, code) =>
    readAmount(text, {currency: code, decimalSeparator});
  const {minor = null} = read(amount, currency.value);
  // The form is drawn first with the chosen currency alone, and then with the long list.
  const isSettled = useDeferredValue(true, false);
  const options = useMemo(
    () =>
      currencyChoices(currency.value).filter(
        ({value}) => isSettled || value === currency.value,
      ),
    [currency.value, isSettled],
  );
  const {onChange: setCurrency, onBlur: markChosen} = currency;
  const chooseCurrency = useCallback(
    (code) => {
      setCurrency(code ?? '');
      markChosen();
    },
    [markChosen, setCurrency],
  );

  return (
    <>
      <FieldPair>
        <FormField
          testID="engagementForm.amount"
          control={control}
          name="amount"
          label={t('engagements.form.amount')}
          inputMode="decimal"
          rules={{
            validate: (text, values) =>
              read(text, values.currency).problem ?? true,
          }}
          hint={
            minor !== null &&
            t('engagements.amount.readAs', {
              amount: formatMoney(minor, currency.value),
            })
          }
        />
        <PickerField
          testID="engagementForm.currency"
          label={t('engagements.form.currency')}
          placeholder={t('engagements.form.noCurrency')}
          options={options}
          value={currency.value}
          onChange={chooseCurrency}
        />
      </FieldPair>
      <CheckRow
        testID="engagementForm.paid"
        label={t('engagements.paid')}
        checked={paid.value}
        onChange={paid.onChange}
      />
    </>
  );
}

export default memo(HonorariumFields);
