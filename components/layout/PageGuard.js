import {NavigationContext} from '@react-navigation/native';
import {useContext} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {t} from '../../logic/wording/index.js';
import ActionButton from '../buttons/ActionButton.js';
import EmptyState from './EmptyState.js';
import Page from './Page.js';

function FailedPage(props) {
  const {resetErrorBoundary} = props;
  // Before sign-in there is no navigator, and so no header with a way back.
  const isInNavigator = Boolean(useContext(NavigationContext));
  return (
    <Page title={isInNavigator ? t('common.appName') : undefined}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.pageFailed')}
        hint={t('common.pageFailedHint')}
      >
        <ActionButton
          label={t('common.tryAgain')}
          onPress={resetErrorBoundary}
        />
      </EmptyState>
    </Page>
  );
}

/** Keeps a screen that throws from taking the app with it: Back and the tabs still work. */
export default function PageGuard(props) {
  return <ErrorBoundary {...props} FallbackComponent={FailedPage} />;
}
