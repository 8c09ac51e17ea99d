import {lazy, Suspense} from 'react';
import Page from '../../components/layout/Page.js';
import Spinner from '../../components/layout/Spinner.js';
import {t} from '../../logic/wording/index.js';

// The file readers and their encoding tables are too heavy to load at launch.
const ImportSteps = lazy(() => import('./ImportSteps.js'));

export default function Import() {
  return (
    <Suspense
      fallback={
        <Page title={t('importing.title')}>
          <Spinner />
        </Page>
      }
    >
      <ImportSteps />
    </Suspense>
  );
}
