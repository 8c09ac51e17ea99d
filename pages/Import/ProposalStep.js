import {useEffect, useRef, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import FormField from '../../components/inputs/FormField.js';
import Page from '../../components/layout/Page.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import {textRules} from '../../logic/contract/textRules.js';
import {formatDay} from '../../logic/import/phrases.js';
import {distinctLabels} from '../../logic/scripture/index.js';
import {t} from '../../logic/wording/index.js';
import DateOrderQuestion from './DateOrderQuestion.js';
import Findings, {Alternatives} from './Findings.js';
import TickList, {TickCard} from './TickList.js';

function ProposalHeader(props) {
  const {proposal, form, onStar} = props;
  const {entry, unclearDate, series, occasion, location, themes} = proposal;
  const {control} = form;
  const [alternatives, setAlternatives] = useState(entry.alternatives);
  const date = useWatch({control, name: 'date'});
  function choose(choice) {
    const [[name, value]] = Object.entries(choice);
    setAlternatives({...alternatives, [name]: null});
    if (name === 'passage') {
      onStar(value);
    } else {
      form.setValue(name, value, {shouldDirty: true});
    }
  }
  return (
    <>
      {proposal.isCopy && (
        <Notice tone="warning" message={t('importing.proposal.inLibrary')} />
      )}
      <Card>
        <FormField
          control={control}
          name="title"
          label={t('common.fields.title')}
          rules={textRules('sermons', 'title')}
          testID="import.proposal.title"
        />
        <Findings
          date={date && formatDay(date)}
          {...{series, occasion, place: location, themes}}
        />
        <Alternatives
          chosen={entry}
          alternatives={alternatives}
          onChoose={choose}
        />
      </Card>
      {unclearDate && !date && (
        <DateOrderQuestion control={control} unclearDate={unclearDate} />
      )}
      <Notice message={entry.note} />
      <Heading>{t('importing.proposal.passages')}</Heading>
      {proposal.references.length === 0 && (
        <BodyText tone="quiet">{t('importing.proposal.noPassages')}</BodyText>
      )}
    </>
  );
}

function ProposedReference(props) {
  const {label, words, isTicked, isMain, onTick, onStar} = props;
  return (
    <TickCard
      label={label}
      detail={isMain && t('importing.proposal.main')}
      checked={isTicked}
      onChange={onTick}
      testID="import.proposal.reference"
      action={
        <IconAction
          icon={isMain ? 'star' : 'star-outline'}
          label={t(`importing.proposal.${isMain ? 'isMain' : 'makeMain'}`, {
            label,
          })}
          onPress={onStar}
        />
      }
    >
      <BodyText small tone="quiet">
        {words ?? t('importing.proposal.inHeading')}
      </BodyText>
    </TickCard>
  );
}

export default function ProposalStep(props) {
  const {proposal, confirming, setIsEdited} = props.single;
  const {references, words, entry} = proposal;
  const labels = distinctLabels(references).map(({label}) => label);
  const list = useRef(null);
  const form = useForm({
    defaultValues: {
      title: proposal.title,
      date: proposal.date ?? '',
      dateOrders: {},
    },
  });
  const [unticked, setUnticked] = useState(new Set());
  const [starred, setStarred] = useState(entry.passage);
  const main = [starred, ...labels].find((label) => !unticked.has(label));

  const isEdited =
    Object.keys(form.formState.dirtyFields).length > 0 ||
    unticked.size > 0 ||
    starred !== entry.passage;
  useEffect(() => setIsEdited(isEdited), [isEdited, setIsEdited]);

  function tick(label, isTicked) {
    const others = [...unticked].filter((other) => other !== label);
    setUnticked(new Set(isTicked ? others : [...others, label]));
  }

  function star(label) {
    tick(label, true);
    setStarred(label);
  }

  return (
    <Page
      title={t('importing.proposal.title')}
      scroll={false}
      testID="import.proposal"
      footer={
        <>
          <Notice tone="error" message={confirming.error?.message} />
          <ActionButton
            label={t('importing.proposal.confirm')}
            busy={confirming.isPending}
            onPress={form.handleSubmit(
              (typed) => confirming.mutate({...typed, unticked, main}),
              () => list.current.scrollToOffset({offset: 0}),
            )}
          />
        </>
      }
    >
      <TickList
        ref={list}
        data={labels}
        keyExtractor={(label) => label}
        ListHeaderComponent={
          <ProposalHeader proposal={proposal} form={form} onStar={star} />
        }
        renderItem={({item: label}) => (
          <ProposedReference
            label={label}
            words={words[references.findIndex((one) => one.label === label)]}
            isTicked={!unticked.has(label)}
            isMain={label === main}
            onTick={(isTicked) => tick(label, isTicked)}
            onStar={() => star(label)}
          />
        )}
      />
    </Page>
  );
}
