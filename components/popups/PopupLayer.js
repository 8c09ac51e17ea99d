import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import {ErrorBoundary, useErrorBoundary} from 'react-error-boundary';
import {Platform, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';

const SetOpenPopups = createContext(null);
/** The id of the popup in front, and of the one around a component. Either is undefined without one. */
const FrontPopup = createContext(undefined);
const OwnPopup = createContext(undefined);

/** Whether no popup covers this part of the app. */
export const useIsInFront = () =>
  useContext(FrontPopup) === useContext(OwnPopup);

// In a browser `inert` also keeps the Tab key inside the popup.
const OUT_OF_REACH =
  Platform.OS === 'web' ? {inert: true} : {'aria-hidden': true};

function Layer(props) {
  return (
    <View
      collapsable={false}
      {...(!useIsInFront() && OUT_OF_REACH)}
      style={styles.layer}
    >
      {props.children}
    </View>
  );
}

/** Holds the screens, with popups drawn over them. Popups see the contexts that are around this. */
export function PopupHost(props) {
  const [open, setOpen] = useState([]);
  return (
    <SetOpenPopups value={setOpen}>
      <FrontPopup value={open.at(-1)}>
        <Portal.Host>
          <Layer>{props.children}</Layer>
        </Portal.Host>
      </FrontPopup>
    </SetOpenPopups>
  );
}

/** Draws its children over the app, with their screen's navigation and its guard against errors. */
export function PopupLayer(props) {
  const id = useId();
  const setOpen = useContext(SetOpenPopups);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const {showBoundary} = useErrorBoundary();
  useLayoutEffect(() => {
    setOpen((open) => [...open, id]);
    return () => setOpen((open) => open.filter((other) => other !== id));
  }, [id, setOpen]);
  return (
    <Portal>
      <ErrorBoundary fallback={null} onError={showBoundary}>
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            <OwnPopup value={id}>
              <Layer>{props.children}</Layer>
            </OwnPopup>
          </NavigationRouteContext>
        </NavigationContext>
      </ErrorBoundary>
    </Portal>
  );
}

/**
 * A screen's state reaches its popup one render late, and in that render a phone
 * would take back the key just typed. This keeps the typed text until then.
 */
export function useTextInPopup({value, onChangeText}) {
  const isInPopup = useContext(OwnPopup) !== undefined;
  const [typed, setTyped] = useState(null);
  useLayoutEffect(() => {
    if (typed !== null) {
      setTyped(null);
    }
  }, [typed]);
  function type(text) {
    setTyped(text);
    onChangeText(text);
  }
  return {value: typed ?? value, onChangeText: isInPopup ? type : onChangeText};
}

const styles = StyleSheet.create({layer: {flex: 1}});
