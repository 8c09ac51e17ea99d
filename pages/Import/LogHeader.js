import {useMemo, useState} from 'react';
import {useController} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import CheckRow from '../../components/inputs/CheckRow.js';
import PickerField from '../../components/inputs/PickerField.js';
import {useReturnKeys} from '../../components/inputs/useReturnKeys.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {currencyChoices} from '../../logic/engagements/money.js';
import {COLUMN_CHOICES} from '../../logic/import/log/columns.js';
import {isLog} from '../../logic/import/log/records.js';
import {sentences} from '../../logic/import/phrases.js';
import {t} from '../../logic/wording/index.js';
import ChurchFields from './ChurchFields.js';
import DateOrderQuestion from './DateOrderQuestion.js';

const MOST_LINES_SHOWN = 200;
const EXAMPLE_LENGTH = 60;
const CHOICES = COLUMN_CHOICES.map((value) => ({
  value,
  label: t(`importLog.fields.${value}`),
}));

const counted = (key, count) =>
  count > 0 && t(`importLog.review.${key}`, {count});

/** A sheet's columns that hold anything, as `{column, name, example}`. */
const columnsOf = ({headings, cells, headerRow}) =>
  headings
    .map((heading, column) => ({
      column,
      name: heading || t('importLog.columns.unnamed', {number: column + 1}),
      example: cells.find((row, index) => index > headerRow && row[column])?.[
        column
      ],
    }))
    .filter(({example}) => example);

function ColumnChoice(props) {
  const {control, sheetIndex, column, name, example} = props;
  const {field} = useController({
    control,
    name: `fields.${sheetIndex}.${column}`,
  });
  return (
    <PickerField
      label={name}
      hint={t('importLog.columns.example', {
        example: example.slice(0, EXAMPLE_LENGTH),
      })}
      options={CHOICES}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function Columns(props) {
  const {control, sheets} = props;
  const [openIndex, setOpenIndex] = useState(null);
  const columns = useMemo(() => sheets.map(columnsOf), [sheets]);
  const isOne = sheets.length === 1;
  const summaryOf = (sheet, index) =>
    isLog(sheet)
      ? columns[index]
          .map(({name, column}) =>
            t('importLog.columns.readAs', {
              name,
              field: t(`importLog.fields.${sheet.fields[column]}`),
            }),
          )
          .join('\n')
      : t('importLog.columns.notALog');
  return (
    <>
      {sheets.map((sheet, index) => (
        <Card
          key={index}
          title={
            isOne
              ? t('importLog.columns.title')
              : t('importLog.columns.titleOf', sheet)
          }
          testID="import.log.columns"
        >
          <BodyText small>{summaryOf(sheet, index)}</BodyText>
          <ActionButton
            small
            kind="secondary"
            label={t('importLog.columns.change')}
            name={isOne ? undefined : t('importLog.columns.changeOf', sheet)}
            onPress={() => setOpenIndex(index)}
          />
        </Card>
      ))}
      {openIndex !== null && (
        <Popup
          title={t('importLog.columns.question')}
          onClose={() => setOpenIndex(null)}
          testID="import.log.columnChoices"
          footer={
            <ActionButton
              label={t('common.done')}
              onPress={() => setOpenIndex(null)}
            />
          }
        >
          {columns[openIndex].map((column) => (
            <ColumnChoice
              key={column.column}
              control={control}
              sheetIndex={openIndex}
              {...column}
            />
          ))}
        </Popup>
      )}
    </>
  );
}

function ChurchQuestion(props) {
  const {control, count, isForAll} = props;
  const {field} = useController({control, name: 'isRecorded'});
  const returnKey = useReturnKeys(['church', 'location']);
  return (
    <Card title={counted('noChurch', count)} testID="import.log.church">
      {isForAll && (
        <CheckRow
          label={t('importLog.review.onlySermons')}
          checked={!field.value}
          onChange={(isOnlySermons) => field.onChange(!isOnlySermons)}
        />
      )}
      {field.value && (
        <ChurchFields
          control={control}
          returnKey={returnKey}
          hint={t(
            `importLog.review.${isForAll ? 'churchHint' : 'someChurchHint'}`,
          )}
          isNeeded={({isRecorded}) => isForAll && isRecorded}
        />
      )}
    </Card>
  );
}

function CurrencyQuestion(props) {
  const {field} = useController({control: props.control, name: 'currency'});
  const options = useMemo(() => currencyChoices(field.value), [field.value]);
  return (
    <PickerField
      label={t('importLog.fields.currency')}
      hint={t('importLog.review.currencyHint')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function LeftOut(props) {
  const {lines} = props;
  const [isShown, setShown] = useState(false);
  return (
    <>
      <Notice message={counted('leftOut', lines.length)}>
        <ActionButton
          small
          kind="secondary"
          label={t('importLog.review.showLeftOut')}
          onPress={() => setShown(true)}
        />
      </Notice>
      <Popup
        visible={isShown}
        title={t('importLog.review.leftOutTitle')}
        onClose={() => setShown(false)}
        testID="import.log.leftOut"
      >
        {lines.slice(0, MOST_LINES_SHOWN).map((line, index) => (
          <BodyText small key={index}>
            {t(`importLog.leftOut.${line.reason}`, line)}
          </BodyText>
        ))}
      </Popup>
    </>
  );
}

export default function LogHeader(props) {
  const {review} = props;
  const {form, sheets, rows, items, ticked, leftOut, unclearDate} = review;
  const {control} = form;
  const chosen = [...ticked];
  const newSermons = new Set(
    chosen.map(({sermon}) => sermon).filter((one) => one?.isNew),
  );
  const count = (test) => items.filter(test).length;
  const withNoChurch = rows.filter(
    ({date, church}) => (date || unclearDate) && !church,
  ).length;
  return (
    <>
      <Notice message={review.wasStopped && t('importLog.review.stopped')} />
      <Card title={t('importLog.review.found', {count: rows.length})}>
        <BodyText small tone="quiet">
          {sentences(
            counted(
              'engagements',
              chosen.filter(({engagement, gaps}) => engagement && !gaps).length,
            ),
            counted('sermons', newSermons.size),
            counted('gaps', chosen.filter(({gaps}) => gaps).length),
            counted(
              'copies',
              count(({copy}) => copy),
            ),
            counted(
              'needLook',
              count(({problem, row}) => problem || row.unread.length),
            ),
            !rows.length && t('importLog.review.noRows'),
          )}
        </BodyText>
        {items.some(({copy, problem}) => !copy && !problem) && (
          <CheckRow
            label={t('importLog.review.tickAll')}
            checked={items.every(
              (item) => ticked.has(item) || item.copy || item.problem,
            )}
            onChange={review.tickAll}
          />
        )}
        {review.needsCurrency && <CurrencyQuestion control={control} />}
      </Card>
      {unclearDate && (
        <DateOrderQuestion
          control={control}
          unclearDate={{...unclearDate, pattern: 'log'}}
          hint={t('importLog.review.dateHint')}
        />
      )}
      {withNoChurch > 0 && (
        <ChurchQuestion
          control={control}
          count={withNoChurch}
          isForAll={!rows.some(({church}) => church)}
        />
      )}
      <Columns control={control} sheets={sheets} />
      <LeftOut lines={leftOut} />
      {rows.length > 0 && <Heading>{t('importLog.review.rows')}</Heading>}
    </>
  );
}
