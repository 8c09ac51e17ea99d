import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import IconAction from '../buttons/IconAction.js';
import Heading from '../text/Heading.js';

export default function PageHeader(props) {
  const {title, actions, onBack} = props;
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  // A page mounts on top of its stack, so this is its own place in it.
  const [isPushed] = useState(() => navigation.getState().index > 0);
  const goBack = onBack ?? (isPushed ? navigation.goBack : null);
  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      {goBack && (
        <IconAction
          icon="arrow-left"
          label={t('common.back')}
          onPress={goBack}
        />
      )}
      <Heading
        aria-level={1}
        large={!goBack}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, !goBack && styles.firstTitle]}
      >
        {title}
      </Heading>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.sage,
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: 6,
  },
  title: {flex: 1, marginVertical: 16},
  firstTitle: {marginLeft: metrics.space, marginVertical: 13},
});
