import {useNavigation, useRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {t} from '../../logic/wording/index.js';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import IconAction from '../buttons/IconAction.js';
import Heading from '../text/Heading.js';
import TextLimit from '../text/TextLimit.js';

export default function PageHeader(props) {
  const {title, actions} = props;
  const navigation = useNavigation();
  const {key} = useRoute();
  const {top} = useSafeAreaInsets();
  const isPushed = navigation.getState().routes[0].key !== key;
  return (
    <View style={[styles.bar, {paddingTop: top}]}>
      <TextLimit value={textLimits.tight}>
        {isPushed && (
          <IconAction
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Heading
          aria-level={1}
          large={!isPushed}
          numberOfLines={2}
          style={[styles.title, !isPushed && styles.firstTitle]}
        >
          {title}
        </Heading>
        {actions}
      </TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.sage,
    flexDirection: 'row',
    paddingHorizontal: 6,
  },
  title: {flex: 1, marginHorizontal: 2, marginVertical: 16},
  firstTitle: {marginLeft: metrics.space, marginVertical: 13},
});
