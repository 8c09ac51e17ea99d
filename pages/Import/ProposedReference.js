import IconAction from '../../components/buttons/IconAction.js';
import BodyText from '../../components/text/BodyText.js';
import {t} from '../../logic/wording/index.js';
import TickCard from './TickCard.js';

export default function ProposedReference(props) {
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
