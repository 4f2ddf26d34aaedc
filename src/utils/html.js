const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

/** A template tag that escapes every value except other `html` results. Arrays are joined; null and false are dropped. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(renderValue)));
}

function renderValue(value) {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return String(value === false ? '' : (value ?? '')).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}
