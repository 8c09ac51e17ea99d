import ActionButton from '../../components/buttons/ActionButton.js';
import IconAction from '../../components/buttons/IconAction.js';
import EmptyState from '../../components/layout/EmptyState.js';
import FindBar from '../../components/layout/FindBar.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import ConfirmPopup from '../../components/popups/ConfirmPopup.js';
import {LIMITS} from '../../logic/contract/limits.js';
import {t} from '../../logic/wording/index.js';
import SermonBody from './SermonBody.js';
import TakeAway from './TakeAway.js';
import {useSermonDetail} from './useSermonDetail.js';

const days = LIMITS.daysBeforePurge;

export default function SermonDetail(props) {
  const {sermonId, terms} = props.route.params;
  const page = useSermonDetail(sermonId, terms);
  const {query, open, deletion} = page;
  const sermon = query.data?.sermon;
  return (
    <Page
      testID="sermonDetail"
      scroll={false}
      title={t('sermonDetail.title')}
      footer={
        page.matches.bar && (
          <FindBar {...page.matches.bar} testID="sermonDetail.find" />
        )
      }
      actions={
        sermon && (
          <>
            <TakeAway detail={query.data} />
            <IconAction
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={open.edit}
            />
          </>
        )
      }
    >
      <QueryState query={query}>
        {(detail) =>
          detail ? (
            <SermonBody detail={detail} page={page} />
          ) : (
            <EmptyState
              scrolls
              icon="trash-can-outline"
              title={t('sermonDetail.gone')}
              hint={t('sermonDetail.goneHint', {days})}
            >
              <ActionButton
                label={t('sermonDetail.recentlyDeleted')}
                onPress={open.recentlyDeleted}
              />
            </EmptyState>
          )
        }
      </QueryState>
      {sermon && (
        <ConfirmPopup
          visible={deletion.isAsking}
          title={t('sermonDetail.deleteTitle')}
          message={t(
            page.hasDraft
              ? 'sermonDetail.deleteWithDraft'
              : 'sermonDetail.deleteMessage',
            {days},
          )}
          confirmLabel={t('sermonDetail.deleteConfirm')}
          busy={deletion.isBusy}
          error={deletion.problem}
          onConfirm={deletion.confirm}
          onClose={deletion.cancel}
        />
      )}
    </Page>
  );
}
