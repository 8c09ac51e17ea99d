import {StyleSheet} from 'react-native';
import IconAction from '../../components/buttons/IconAction.js';
import EngagementList from '../../components/cards/EngagementList.js';
import MenuRow from '../../components/cards/MenuRow.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import {t} from '../../logic/wording/index.js';
import {metrics} from '../../styles/metrics.js';
import {useChurchHistory} from './useChurchHistory.js';

export default function ChurchHistory(props) {
  const {route} = props;
  const {title, list, add, listUnheard} = useChurchHistory(route.params);
  return (
    <Page
      testID="churchHistory"
      title={title}
      scroll={false}
      actions={
        <IconAction
          icon="plus"
          label={t('engagements.addHere')}
          onPress={add}
        />
      }
    >
      <EngagementList
        {...list}
        testID="churchHistory.list"
        ListHeaderComponent={
          <MenuRow
            icon="book-open-page-variant-outline"
            label={t('engagements.notHeardHere')}
            onPress={listUnheard}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState icon="church-outline" title={t('engagements.noneHere')} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({header: {marginBottom: metrics.space}});
