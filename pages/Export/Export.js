import ActionButton from '../../components/buttons/ActionButton.js';
import Card from '../../components/cards/Card.js';
import Notice from '../../components/cards/Notice.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import BodyText from '../../components/text/BodyText.js';
import {counted} from '../../logic/statistics/counted.js';
import {formatCount, t} from '../../logic/wording/index.js';
import {useExport} from './useExport.js';

const FORMATS = ['csv', 'json'];

export default function Export() {
  const {
    counts,
    start,
    runningFormat,
    sermonsWritten,
    files,
    saveAgain,
    problem,
  } = useExport();
  return (
    <Page testID="export" title={t('exporting.title')}>
      <QueryState query={counts}>
        {({sermons, engagements}) => (
          <>
            <BodyText>
              {t('exporting.contents', {
                sermons: counted('sermons', sermons),
                engagements: counted('engagements', engagements),
              })}
            </BodyText>
            <Notice
              tone="error"
              message={problem && t('exporting.failed', {cause: problem})}
            />
            {FORMATS.map((format) => (
              <Card key={format} title={t(`exporting.${format}.title`)}>
                <BodyText small tone="quiet">
                  {t(`exporting.${format}.hint`)}
                </BodyText>
                <ActionButton
                  testID={`export.${format}`}
                  icon="export-variant"
                  label={t(`exporting.${format}.action`)}
                  busy={runningFormat === format}
                  disabled={Boolean(runningFormat)}
                  onPress={() => start(format)}
                />
                {runningFormat === format && (
                  <BodyText small tone="quiet">
                    {t('exporting.progress', {
                      done: formatCount(sermonsWritten),
                      sermons: counted('sermons', sermons),
                    })}
                  </BodyText>
                )}
              </Card>
            ))}
            <Notice
              testID="export.done"
              message={
                files &&
                t('exporting.done', {
                  names: files.map(({name}) => name).join(', '),
                })
              }
            />
            {/* A browser may hold back a second download that no tap asked for. */}
            {files?.length > 1 &&
              files.map((file) => (
                <ActionButton
                  key={file.name}
                  kind="secondary"
                  label={t('exporting.again', {name: file.name})}
                  onPress={() => saveAgain(file)}
                />
              ))}
            <BodyText small tone="quiet">
              {t('exporting.private')}
            </BodyText>
          </>
        )}
      </QueryState>
    </Page>
  );
}
