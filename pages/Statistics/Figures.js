import {memo, useDeferredValue} from 'react';
import {counted} from '../../logic/statistics/counted.js';
import {t} from '../../logic/wording/index.js';
import Honoraria from './Honoraria.js';
import Ranking from './Ranking.js';
import SermonsByYear from './SermonsByYear.js';
import Totals from './Totals.js';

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
    <Ranking subject="themes" rows={figures.themes.map(countedIn('sermons'))} />
    <Ranking
      subject="mostPreached"
      rows={figures.mostPreached.map(countedIn('times'))}
      onOpen={onOpenSermon}
    />
    <Ranking subject="occasions" rows={figures.occasions.map(occasionRow)} />
  </>
));

function Figures(props) {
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
}

export default memo(Figures);
