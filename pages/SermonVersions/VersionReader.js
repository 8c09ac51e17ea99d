import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import ActionButton from '../../components/buttons/ActionButton.js';
import Tag from '../../components/buttons/Tag.js';
import Notice from '../../components/cards/Notice.js';
import {pageContent} from '../../components/layout/Page.js';
import WrapRow from '../../components/layout/WrapRow.js';
import Heading from '../../components/text/Heading.js';
import {SERMON_TEXT_FIELDS} from '../../logic/contract/tables.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import Passage from './Passage.js';

const wholeText = (version) =>
  Object.keys(SERMON_TEXT_FIELDS)
    .filter((field) => version[field])
    .map((field) => ({
      field,
      passages: version[field]
        .split(/\n{2,}/)
        .map((text) => [{text, side: 'both'}]),
    }));

/** One earlier version: what differs from the sermon today, or its whole text. */
export default function VersionReader(props) {
  const {version, differences, restoring, onRestore} = props;
  const [view, setView] = useState('differences');
  const rows = useMemo(
    () =>
      (view === 'differences' ? differences : wholeText(version)).flatMap(
        ({field, passages}) => [
          {field},
          ...passages.map((pieces) => ({pieces})),
        ],
      ),
    [view, differences, version],
  );
  const differing = differences.map(({field}) => field);

  function renderRow({item: {field, pieces}}) {
    if (pieces) {
      return <Passage pieces={pieces} />;
    }
    const name = t(`common.fields.${field}`);
    return (
      <WrapRow style={styles.fieldBar}>
        <Heading>{name}</Heading>
        {differing.length > 1 && differing.includes(field) && (
          <ActionButton
            small
            kind="secondary"
            icon="restore"
            label={t('versions.restoreField', {field: name.toLowerCase()})}
            onPress={() => onRestore([field])}
          />
        )}
      </WrapRow>
    );
  }

  const header = (
    <View style={styles.header}>
      <WrapRow>
        {['differences', 'whole'].map((name) => (
          <Tag
            key={name}
            label={t(`versions.${name}`)}
            selected={view === name}
            onPress={() => setView(name)}
          />
        ))}
      </WrapRow>
      <Notice message={restoring.isSuccess && t('versions.restored')} />
      <Notice tone="error" message={restoring.error?.message} />
      <Notice
        message={
          view === 'differences' &&
          t(differing.length ? 'versions.legend' : 'versions.same')
        }
      />
      {differing.length > 0 && (
        <ActionButton
          icon="restore"
          label={t('versions.restoreAll')}
          busy={restoring.isPending}
          onPress={() => onRestore(differing)}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      contentContainerStyle={pageContent}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: metrics.space},
  fieldBar: {justifyContent: 'space-between', marginTop: metrics.space},
});
