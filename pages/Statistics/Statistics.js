import ActionButton from '../../components/buttons/ActionButton.js';
import PickerField from '../../components/inputs/PickerField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {t} from '../../logic/wording/index.js';
import Figures from './Figures.js';
import useStatistics from './useStatistics.js';

export default function Statistics() {
  const {statistics, year, yearOptions, chooseYear, openSermon, writeSermon} =
    useStatistics();

  const emptyState = (
    <EmptyState icon="chart-bar" title={t('statistics.empty')}>
      <ActionButton
        icon="plus"
        label={t('statistics.newSermon')}
        onPress={writeSermon}
      />
    </EmptyState>
  );
  const cards = (figures) => (
    <>
      <PickerField
        testID="statistics.year"
        label={t('statistics.year')}
        placeholder={t('statistics.allYears')}
        options={yearOptions}
        value={year}
        onChange={chooseYear}
      />
      <Figures figures={figures} onOpenSermon={openSermon} />
    </>
  );

  return (
    <Page testID="statistics" title={t('common.tabs.Statistics')}>
      <QueryState query={statistics}>
        {(figures) => (figures.years.length ? cards(figures) : emptyState)}
      </QueryState>
    </Page>
  );
}
