import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {t} from '../../logic/wording/index.js';
import OpenForm from './OpenForm.js';
import useEngagementForm from './useEngagementForm.js';

export default function EngagementForm(props) {
  const {route} = props;
  const {title, start} = useEngagementForm(route);
  if (start.data) {
    return <OpenForm title={title} start={start.data} />;
  }
  return (
    <Page title={title}>
      <QueryState query={start}>
        {() => (
          <EmptyState
            icon="calendar-remove-outline"
            title={t('engagements.form.gone')}
          />
        )}
      </QueryState>
    </Page>
  );
}
