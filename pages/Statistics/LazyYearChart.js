import {useIsFocused} from '@react-navigation/native';
import {lazy, Suspense, useDeferredValue, useState} from 'react';

const YearChart = lazy(() => import('./YearChart.js'));

/** Loads the chart library when Statistics is first shown, and not when it is preloaded. */
export default function LazyYearChart(props) {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(false);
  if (isFocused && !wasShown) {
    setWasShown(true);
  }
  // Deferred, so that neither the cards wait for the chart nor the chart for a fallback.
  const isWanted = useDeferredValue(wasShown, false);
  return <Suspense>{isWanted && <YearChart {...props} />}</Suspense>;
}
