import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import PageHeader from './PageHeader.js';

/** The padding and spacing of a page's content, for lists that scroll themselves. */
export const pageContent = {
  flexGrow: 1,
  gap: metrics.space,
  padding: metrics.space,
};

/**
 * A screen's frame: header, body and an optional fixed `footer`, clear of the
 * keyboard and the system bars. `scroll={false}` is for a body with its own list.
 */
export default function Page(props) {
  const {
    title,
    actions,
    onBack,
    footer,
    scroll = true,
    scrollRef,
    children,
    testID,
  } = props;
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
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
      {title !== undefined && (
        <PageHeader title={title} actions={actions} onBack={onBack} />
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={pageContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {!hasTabBar && (
        <View style={[footer && styles.bar, {height: insets.bottom}]} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {backgroundColor: palette.seafoam, flex: 1},
  bar: {backgroundColor: palette.sage},
  footer: {
    backgroundColor: palette.sage,
    gap: metrics.space,
    padding: metrics.space,
  },
});
