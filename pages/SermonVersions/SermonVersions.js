import MenuRow from '../../components/cards/MenuRow.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import Popup from '../../components/popups/Popup.js';
import BodyText from '../../components/text/BodyText.js';
import {formatMoment} from '../../logic/engagements/localTime.js';
import {t} from '../../logic/wording/index.js';
import {useSermonVersions} from './useSermonVersions.js';
import VersionReader from './VersionReader.js';

const noVersions = (
  <EmptyState
    scrolls
    icon="history"
    title={t('versions.none')}
    hint={t('versions.about')}
  />
);

export default function SermonVersions(props) {
  const {
    versions,
    comparison,
    open,
    close,
    restore,
    restoring,
    uses24HourClock,
  } = useSermonVersions(props.route.params.sermonId);

  const renderList = (rows) => (
    <>
      <BodyText tone="quiet">{t('versions.about')}</BodyText>
      {rows.map((version) => (
        <MenuRow
          key={version.id}
          icon="history"
          label={version.title}
          detail={[
            formatMoment(version.written_at, uses24HourClock),
            version.device_name,
          ]
            .filter(Boolean)
            .join(' · ')}
          value={version.is_reviewed ? null : t('versions.unread')}
          onPress={() => open(version)}
        />
      ))}
    </>
  );

  return (
    <Page title={t('versions.title')} testID="sermonVersions">
      <QueryState query={versions}>
        {(rows) => (rows.length ? renderList(rows) : noVersions)}
      </QueryState>
      {comparison && (
        <Popup title={t('versions.one')} scroll={false} onClose={close}>
          <QueryState query={comparison}>
            {(found) =>
              found ? (
                <VersionReader
                  {...found}
                  restoring={restoring}
                  onRestore={restore}
                />
              ) : (
                noVersions
              )
            }
          </QueryState>
        </Popup>
      )}
    </Page>
  );
}
