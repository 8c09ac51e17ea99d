import {memo, useDeferredValue} from 'react';
import ActionButton from '../../components/buttons/ActionButton.js';
import PickerField from '../../components/inputs/PickerField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import QueryState from '../../components/layout/QueryState.js';
import {counted} from '../../logic/statistics/counted.js';
import {t} from '../../logic/wording/index.js';
import Honoraria from './Honoraria.js';
import Ranking from './Ranking.js';
import SermonsByYear from './SermonsByYear.js';
import Totals from './Totals.js';
import {useStatistics} from './useStatistics.js';

const occasionRow = ({name, sermons, engagements}) => ({
  id: name ?? '',
  name: name ?? t('statistics.noOccasion'),
  figure: [
    sermons && counted('sermons', sermons),
    engagements && counted('engagements', engagements),
  ]
    .filter(Boolean)
    .join('\n'),
});

const countedIn = (unit) => (row) => ({
  ...row,
  figure: counted(unit, row.total),
});

const Rankings = memo(({figures, onOpenSermon}) => (
  <>
    {figures.sermonCount > 0 && (
      <Ranking
        subject="themes"
        rows={figures.themes.map(countedIn('sermons'))}
      />
    )}
    {figures.mostPreached[0]?.total > 1 && (
      <Ranking
        subject="mostPreached"
        rows={figures.mostPreached.map(countedIn('times'))}
        onOpen={onOpenSermon}
      />
    )}
    {(figures.sermonCount > 0 || figures.occasions.length > 0) && (
      <Ranking subject="occasions" rows={figures.occasions.map(occasionRow)} />
    )}
  </>
));

const Figures = memo((props) => {
  const {figures, onOpenSermon} = props;
  // The rankings lie below the fold, so the top of the page is drawn without them.
  const ranked = useDeferredValue(figures, null);
  return (
    <>
      <Totals figures={figures} />
      <SermonsByYear years={figures.sermonsByYear} chosenYear={figures.year} />
      <Honoraria years={figures.honoraria} />
      {ranked && <Rankings figures={ranked} onOpenSermon={onOpenSermon} />}
    </>
  );
});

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
