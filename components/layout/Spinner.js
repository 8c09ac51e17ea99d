import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';

// Most reads end sooner. A spinner would only flash, and drawing it would delay them.
const UNNOTICED_MS = 400;

export default function Spinner() {
  const [isNoticed, setIsNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsNoticed(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);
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
