const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
    constructor(source) {
        this.source = source;
    }
}

const sourceOf = (value) => {
    if (value instanceof Markup) return value.source;
    if (Array.isArray(value)) return value.map(sourceOf).join('');
    if (value === false || value === null || value === undefined) return '';
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
};

/** The only way to make markup: every value is escaped, unless it came from this tag too. */
export const html = (strings, ...values) =>
    new Markup(strings.map((string, index) => string + sourceOf(values[index])).join(''));
