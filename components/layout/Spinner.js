import {ActivityIndicator, StyleSheet} from 'react-native';
import {t} from '../../logic/wording/index.js';
import {palette} from '../../styles/palette.js';

export default function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.pine}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 20}});
