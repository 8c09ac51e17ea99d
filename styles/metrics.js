export const metrics = {
  space: 10,
  radius: 10,
  touch: 44,
  field: 48,
  icon: 26,
  widestPage: 820,
};

export const fontSizes = {title: 25, heading: 20, body: 18, small: 15};

/** How far text may grow with the system's size, where more would crowd out the page. */
export const textLimits = {
  // Headers, charts, and text that is already large.
  tight: 1.2,
  // What stays in place while the page scrolls.
  pinned: 1.4,
  title: 1.6,
};

export const cardShadow = '3px 3px 6px rgba(15, 122, 114, 0.2)';
