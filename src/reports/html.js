const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that needs no further escaping. Only the tags of this module construct it. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const serializeValue = value => {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
};

/**
 * A template tag that escapes every value except the result of another template. Arrays are
 * concatenated; null, undefined and false are omitted. Attribute values must be quoted.
 */
export const html = (strings, ...values) =>
  new Markup(
    strings
      .map((string, index) => string + serializeValue(values[index]))
      .join(''),
  );

/** The same tag, under the name that Prettier formats as a style sheet. */
export const css = html;
