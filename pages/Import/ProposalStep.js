import {useEffect, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import ActionButton from '../../components/buttons/ActionButton.js';
import Page from '../../components/layout/Page.js';
import {t} from '../../logic/wording/index.js';
import ProposalHeader from './ProposalHeader.js';
import ProposedReference from './ProposedReference.js';
import StepList from './StepList.js';

export default function ProposalStep(props) {
  const {proposal, confirm, setIsEdited} = props.single;
  const {references, words} = proposal;
  const list = useRef(null);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {title: proposal.title, dateOrder: ''},
  });
  const [unticked, setUnticked] = useState(new Set());
  const [starred, setStarred] = useState(references[0]);
  const main = [starred, ...references].find((one) => !unticked.has(one));

  const isEdited =
    formState.isDirty || unticked.size > 0 || starred !== references[0];
  useEffect(() => setIsEdited(isEdited), [isEdited, setIsEdited]);

  function tick(reference, isTicked) {
    const others = [...unticked].filter((other) => other !== reference);
    setUnticked(new Set(isTicked ? others : [...others, reference]));
  }

  return (
    <Page
      title={t('importing.proposal.title')}
      scroll={false}
      testID="import.proposal"
      footer={
        <ActionButton
          label={t('importing.proposal.confirm')}
          onPress={handleSubmit(
            (typed) => confirm({...typed, unticked, main}),
            () => list.current.scrollToOffset({offset: 0}),
          )}
        />
      }
    >
      <StepList
        ref={list}
        data={references}
        keyExtractor={({label}) => label}
        ListHeaderComponent={
          <ProposalHeader proposal={proposal} control={control} />
        }
        renderItem={({item, index}) => (
          <ProposedReference
            label={item.label}
            words={words[index]}
            isTicked={!unticked.has(item)}
            isMain={item === main}
            onTick={(isTicked) => tick(item, isTicked)}
            onStar={() => {
              tick(item, true);
              setStarred(item);
            }}
          />
        )}
      />
    </Page>
  );
}
