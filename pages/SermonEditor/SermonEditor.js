import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {t} from '../../logic/wording/index.js';
import EditorForm from './EditorForm.js';
import {useSermonEditor} from './useSermonEditor.js';

export default function SermonEditor(props) {
  const {route} = props;
  const {opening, startAnother} = useSermonEditor(route.params);
  if (opening.data) {
    return (
      <EditorForm
        key={opening.data.id}
        opening={opening.data}
        onStartAnother={route.params?.sermonId ? null : startAnother}
      />
    );
  }
  return (
    <Page title={t('sermonDetail.title')}>
      <QueryState query={opening} />
    </Page>
  );
}
