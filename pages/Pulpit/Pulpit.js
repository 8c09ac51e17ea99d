import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {t} from '../../logic/wording/index.js';
import Lectern from './Lectern.js';
import {usePulpit} from './usePulpit.js';

export default function Pulpit(props) {
  const {sermonId} = props.route.params;
  const pulpit = usePulpit(sermonId);
  if (pulpit.data) {
    return <Lectern sermonId={sermonId} pulpit={pulpit.data} />;
  }
  return (
    <Page title={t('pulpit.title')}>
      <QueryState query={pulpit} />
    </Page>
  );
}
