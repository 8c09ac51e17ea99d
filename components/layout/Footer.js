import {StyleSheet, View} from 'react-native';
import {metrics, textLimits} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import TextLimit from '../text/TextLimit.js';

/** The bar that stays under a page's or a popup's scrolling body. */
export default function Footer(props) {
  const {children, style} = props;
  return (
    <View style={[styles.footer, style]}>
      <TextLimit value={textLimits.pinned}>{children}</TextLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    backgroundColor: palette.sage,
    gap: metrics.space,
    padding: metrics.space,
  },
});
