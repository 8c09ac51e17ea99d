class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  return String(value || '').replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

export const trusted = (text) => new Markup(text);

/** Escapes every value but other `html`. A falsy value shows nothing. */
export const html = (parts, ...values) =>
  trusted(String.raw({raw: parts}, ...values.map(render)));
