export const metrics = {
  space: 10,
  radius: 10,
  touch: 44,
  icon: 26,
};

export const fontSizes = {title: 25, heading: 20, body: 18, small: 15};

export const cardShadow = '3px 3px 6px rgba(15, 122, 114, 0.2)';
