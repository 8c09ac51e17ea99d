export const palette = {
  sage: '#93b5b3',
  seafoam: '#c8dad3',
  mist: '#f2f6f5',
  pine: '#0f7a72',
  deepPine: '#084a45',
  ink: '#26323c',
  slate: '#46525e',
  brick: '#a3241c',
  highlight: '#f6e3a1',
  night: '#10191a',
  veil: 'rgba(38, 50, 60, 0.6)',
};
