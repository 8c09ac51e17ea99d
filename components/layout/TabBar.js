import {memo, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, Text, View} from 'react-native';
import {palette} from '../../styles/palette.js';
import Touchable from '../buttons/Touchable.js';
import Icon from '../text/Icon.js';

const EDGE = 4;

function useIsKeyboardOpen() {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

const Tab = memo((props) => {
  const {routeKey, name, title, icon, isCurrent, navigation} = props;
  const color = isCurrent ? palette.deepPine : palette.ink;

  function open() {
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isCurrent) {
      navigation.navigate(name);
    }
  }

  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isCurrent}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={open}
      style={styles.tab}
    >
      <View style={[styles.pill, isCurrent && styles.currentPill]}>
        <Icon name={icon} color={color} size={24} />
      </View>
      <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
        {title}
      </Text>
    </Touchable>
  );
});

// Tabs are as wide as their labels need, so that "Engagements" fits a small phone.
export default function TabBar(props) {
  const {state, descriptors, navigation, insets} = props;
  if (useIsKeyboardOpen()) {
    return null;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left + EDGE,
          paddingRight: insets.right + EDGE,
        },
      ]}
    >
      {state.routes.map(({key, name}, index) => (
        <Tab
          key={key}
          routeKey={key}
          name={name}
          title={descriptors[key].options.title}
          icon={descriptors[key].options.icon}
          isCurrent={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: palette.sage, flexDirection: 'row'},
  tab: {alignItems: 'center', flexGrow: 1, gap: 2, paddingVertical: 7},
  pill: {
    borderRadius: 15,
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 3,
  },
  currentPill: {backgroundColor: palette.mist},
  label: {color: palette.ink, fontSize: 12, fontWeight: '500'},
});
