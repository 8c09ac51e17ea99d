import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import AttachmentPanel from '../../components/cards/AttachmentPanel.js';
import Notice from '../../components/cards/Notice.js';
import BelowTheFold from '../../components/layout/BelowTheFold.js';
import BodyText from '../../components/text/BodyText.js';
import Heading from '../../components/text/Heading.js';
import RichText from '../../components/text/RichText.js';
import TextLength from '../../components/text/TextLength.js';
import {sectionIndexAt} from '../../logic/manuscript/sections.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {palette} from '../../styles/palette.js';
import RelatedRecords from './RelatedRecords.js';
import SermonActions from './SermonActions.js';
import SermonFacts from './SermonFacts.js';
import SermonHeading from './SermonHeading.js';
import TextCard from './TextCard.js';

function DetailNotices(props) {
  const {versions, page} = props;
  return (
    <>
      <Notice tone="error" message={page.problem} />
      <Notice
        testID="sermonDetail.versionsNotice"
        tone="warning"
        message={versions.unreviewed > 0 && t('sermonDetail.versionsWaiting')}
      >
        <ActionButton
          small
          kind="secondary"
          label={t('sermonDetail.reviewVersions')}
          onPress={page.open.versions}
        />
      </Notice>
      <Notice message={page.hasDraft && t('sermonDetail.draftWaiting')}>
        <ActionButton
          small
          kind="secondary"
          label={t('sermonDetail.continueDraft')}
          onPress={page.open.edit}
        />
      </Notice>
    </>
  );
}

const keyOf = ({start}) => String(start);
// A list can scroll only to what it has laid out. So with matches to step through, it
// lays out this many sections, a long sermon's worth, and starts with the match's batch.
const BATCH = 20;

// About a third of a phone's screen.
const OPENING_LENGTH = 300;

/** The manuscript is the list's rows, so that only what is near the screen is laid out. */
export default function SermonBody(props) {
  const {detail, page} = props;
  const {outline, notes, manuscript} = detail.sermon;
  const {sections, matches} = page;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isLong = manuscript.length > 2 * OPENING_LENGTH;
  // Rows that are still being laid out would push a match below them out of view.
  const isFolded =
    isLong && (matches.field ? matches.field !== 'manuscript' : !isUnfolded);
  function unfold(isWanted) {
    matches.leaveMatch();
    setIsUnfolded(isWanted);
  }
  const atMatch = sectionIndexAt(sections, matches.offsetIn('manuscript'));
  const skipped = atMatch - (atMatch % BATCH);
  const renderSection = ({item}) => (
    <View style={styles.paper}>
      <RichText
        selectable
        text={item.text}
        most={isFolded ? OPENING_LENGTH : undefined}
        {...matches.marksIn('manuscript', item)}
      />
    </View>
  );
  return (
    <FlatList
      key={skipped}
      ref={matches.listRef}
      testID="sermonDetail.body"
      data={isFolded ? sections.slice(0, 1) : sections.slice(skipped)}
      keyExtractor={keyOf}
      renderItem={renderSection}
      initialNumToRender={matches.hasAny ? BATCH : 1}
      maxToRenderPerBatch={2}
      windowSize={9}
      // Android loses a selection in text that it clips.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.stack}
      ListHeaderComponent={
        <>
          <DetailNotices versions={detail.versions} page={page} />
          <SermonHeading detail={detail} open={page.open} />
          <SermonActions detail={detail} page={page} />
          <View style={[styles.paper, styles.top]}>
            <Heading>{t('common.fields.manuscript')}</Heading>
            {manuscript ? (
              <TextLength text={manuscript} />
            ) : (
              <BodyText tone="quiet">{t('sermonDetail.noManuscript')}</BodyText>
            )}
            {isLong && !isFolded && !skipped && (
              <ActionButton
                small
                kind="plain"
                label={t('sermonDetail.showLess')}
                onPress={() => unfold(false)}
              />
            )}
            {skipped > 0 && (
              <ActionButton
                kind="plain"
                label={t('sermonDetail.showBeginning')}
                onPress={() => unfold(true)}
              />
            )}
          </View>
        </>
      }
      ListFooterComponentStyle={styles.stack}
      ListFooterComponent={
        <>
          <View style={[styles.paper, styles.bottom]}>
            {isFolded && (
              <ActionButton
                kind="plain"
                label={t('sermonDetail.showWhole')}
                onPress={() => unfold(true)}
              />
            )}
          </View>
          <BelowTheFold>
            <SermonFacts sermon={detail.sermon} open={page.open} />
            <TextCard
              title={t('common.fields.outline')}
              field="outline"
              text={outline}
              matches={matches}
            />
            <TextCard
              title={t('sermonDetail.privateNotes')}
              field="notes"
              text={notes}
              matches={matches}
            />
            <AttachmentPanel
              attachments={page.attachments}
              testID="sermonDetail.attachments"
            />
            <RelatedRecords detail={detail} page={page} />
            <ActionButton
              kind="danger"
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={page.deletion.ask}
            />
          </BelowTheFold>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: metrics.space},
  stack: {gap: metrics.space},
  paper: {backgroundColor: palette.mist, paddingHorizontal: 14},
  top: {
    borderTopLeftRadius: metrics.radius,
    borderTopRightRadius: metrics.radius,
    gap: 4,
    paddingTop: 14,
  },
  bottom: {
    borderBottomLeftRadius: metrics.radius,
    borderBottomRightRadius: metrics.radius,
    minHeight: 14,
  },
});
