import {Image, StyleSheet} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import FileProblem from '../../components/cards/FileProblem.js';
import Notice from '../../components/cards/Notice.js';
import WrapRow from '../../components/layout/WrapRow.js';
import {t} from '../../logic/wording/index.js';

export default function PhotoField(props) {
  const {isSet, uri, choose, remove, problem, uploadProblem, retry} = props;
  return (
    <>
      <WrapRow>
        {uri && (
          <Image
            alt={t('profile.photo')}
            aria-label={t('profile.photo')}
            source={{uri}}
            style={styles.photo}
          />
        )}
        <ActionButton
          small
          kind="secondary"
          icon="image-outline"
          label={t(isSet ? 'profile.changePhoto' : 'profile.addPhoto')}
          onPress={choose}
        />
        {isSet && (
          <IconAction
            icon="trash-can-outline"
            label={t('profile.removePhoto')}
            onPress={remove}
          />
        )}
      </WrapRow>
      <FileProblem problem={problem} />
      <Notice tone="error" message={uploadProblem}>
        <ActionButton
          small
          kind="secondary"
          label={t('common.tryAgain')}
          onPress={retry}
        />
      </Notice>
    </>
  );
}

const styles = StyleSheet.create({
  photo: {borderRadius: 32, height: 64, width: 64},
});
