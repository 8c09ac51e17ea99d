import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import Snackbar from '../popups/Snackbar.js';
import FieldScroller from './FieldScroller.js';
import Footer from './Footer.js';
import PageHeader from './PageHeader.js';

/** The padding and spacing of a page's content, for lists that scroll themselves. */
export const pageContent = {
  flexGrow: 1,
  gap: metrics.space,
  padding: metrics.space,
};

const SnackbarWhileInView = () => (useIsFocused() ? <Snackbar /> : null);

/**
 * A screen's frame: header, body and an optional fixed `footer`, clear of the
 * keyboard and the system bars. `scroll={false}` is for a body with its own list.
 */
export default function Page(props) {
  const {title, actions, footer, scroll = true, children, testID} = props;
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isInNavigator = Boolean(useContext(NavigationContext));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={hasTabBar ? 0 : -insets.bottom}
      testID={testID}
      style={[
        styles.page,
        {marginLeft: insets.left, marginRight: insets.right},
      ]}
    >
      {title === undefined ? (
        <View style={{height: insets.top}} />
      ) : (
        <PageHeader title={title} actions={actions} />
      )}
      <View style={styles.body}>
        {scroll ? (
          <FieldScroller contentContainerStyle={pageContent}>
            {children}
          </FieldScroller>
        ) : (
          children
        )}
        {isInNavigator && <SnackbarWhileInView />}
      </View>
      {footer && <Footer>{footer}</Footer>}
      {!hasTabBar && (
        <View style={[footer && styles.bar, {height: insets.bottom}]} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: palette.seafoam, flex: 1},
  bar: {backgroundColor: palette.sage},
  body: {
    alignSelf: 'center',
    flex: 1,
    maxWidth: metrics.widestPage,
    width: '100%',
  },
});
