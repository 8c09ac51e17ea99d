import {DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3LightTheme} from 'react-native-paper';
import {palette} from './palette.js';

const {sage, seafoam, mist, pine, deepPine, ink, slate, brick, veil} = palette;

const accent = (role) => {
  const Role = role[0].toUpperCase() + role.slice(1);
  return {
    [role]: pine,
    [`on${Role}`]: mist,
    [`${role}Container`]: seafoam,
    [`on${Role}Container`]: deepPine,
  };
};

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 2.5,
  fonts: configureFonts({config: {fontFamily: 'System', letterSpacing: 0}}),
  // Every colour is set, so that none of Paper's purple can show.
  colors: {
    ...accent('primary'),
    ...accent('secondary'),
    ...accent('tertiary'),
    error: brick,
    onError: mist,
    errorContainer: mist,
    onErrorContainer: brick,
    background: seafoam,
    onBackground: ink,
    surface: mist,
    onSurface: ink,
    surfaceVariant: seafoam,
    onSurfaceVariant: slate,
    surfaceDisabled: seafoam,
    onSurfaceDisabled: slate,
    outline: slate,
    outlineVariant: sage,
    inverseSurface: ink,
    inverseOnSurface: mist,
    inversePrimary: seafoam,
    shadow: deepPine,
    scrim: ink,
    backdrop: veil,
    elevation: {
      level0: 'transparent',
      level1: mist,
      level2: mist,
      level3: mist,
      level4: mist,
      level5: mist,
    },
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    primary: deepPine,
    background: seafoam,
    card: sage,
    text: ink,
    border: sage,
    notification: brick,
  },
};
