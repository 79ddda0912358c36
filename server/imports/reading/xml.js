import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { Unreadable } from './faults.js';

const parser = new XMLParser({
    removeNSPrefix: true,
    ignoreDeclaration: true,
    ignorePiTags: true,
    parseTagValue: false,
    // Without this, "&#232;" is not read as "è".
    htmlEntities: true,
    jPath: false,
    stopNodes: ['..Allegati', '..Signature'],
});

/** `[name, content]` of the document's root. The parser refuses external entities, and fetches nothing. */
export function rootOf(text) {
    const { err: fault } = XMLValidator.validate(text);
    if (fault) throw new Unreadable('Il file XML è danneggiato o incompleto: scaricalo di nuovo');
    return Object.entries(parser.parse(text))[0];
}
