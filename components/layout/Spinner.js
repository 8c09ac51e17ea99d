import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';

// Most reads and saves end sooner. A spinner would only flash, and drawing it would delay them.
const UNNOTICED_MS = 400;

/** Whether `isWaiting` has been true for long enough to show. */
export function useIsNoticed(isWaiting) {
  const [isNoticed, setIsNoticed] = useState(false);
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setTimeout(() => setIsNoticed(true), UNNOTICED_MS);
    return () => {
      clearTimeout(timer);
      setIsNoticed(false);
    };
  }, [isWaiting]);
  return isNoticed;
}

export default function Spinner() {
  const isNoticed = useIsNoticed(true);
  return isNoticed ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.pine}
      size="large"
      style={styles.spinner}
    />
  ) : (
    <View style={styles.spinner} />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 20}});
