import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {DoubleTapGuard} from './components/buttons/doubleTaps.js';
import PageGuard from './components/layout/PageGuard.js';
import {PopupHost} from './components/popups/PopupLayer.js';
import {
  SnackbarContext,
  useSnackbarState,
} from './components/popups/Snackbar.js';
import Icon from './components/text/Icon.js';
import {reportError} from './data/device/crashReports.js';
import {
  LibraryContext,
  RuntimeContext,
  useAccounts,
} from './data/store/LibraryContext.js';
import {ShowSnackbarContext} from './data/store/useSnackbar.js';
import Navigation from './Navigation.js';
import Launch from './pages/Launch/Launch.js';
import Welcome from './pages/Welcome/Welcome.js';
import {palette} from './styles/palette.js';
import {paperTheme} from './styles/theme.js';

const paperSettings = {icon: (props) => <Icon {...props} />};

function Overlays(props) {
  const [snackbar, showSnackbar] = useSnackbarState();
  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarContext value={snackbar}>
        <PopupHost>{props.children}</PopupHost>
      </SnackbarContext>
    </ShowSnackbarContext>
  );
}

function CurrentPhase() {
  const accounts = useAccounts();
  const phase = useSelector(({session}) => session.phase);
  const library = useSelector(({session}) =>
    session.phase === 'open' ? accounts.library() : null,
  );
  useEffect(() => {
    accounts.resume();
  }, [accounts]);

  const Outside = phase === 'signedOut' ? Welcome : Launch;
  return (
    <LibraryContext value={library}>
      {/* The key keeps a screen or an Undo from outliving its library. */}
      <Overlays key={library?.openedAt}>
        {library ? <Navigation /> : <Outside />}
      </Overlays>
    </LibraryContext>
  );
}

export default function App(props) {
  const {runtime} = props;
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <GestureHandlerRootView style={styles.app}>
            <SafeAreaProvider>
              <PaperProvider theme={paperTheme} settings={paperSettings}>
                <StatusBar barStyle="dark-content" />
                <PageGuard onError={(error) => reportError(error, 'screen')}>
                  <DoubleTapGuard>
                    <CurrentPhase />
                  </DoubleTapGuard>
                </PageGuard>
              </PaperProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </Provider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  app: {backgroundColor: palette.seafoam, flex: 1},
});
