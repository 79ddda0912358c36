import { InvalidInput } from '../../../domain/schemas/check';
import { TypingError } from '../../../domain/typed';

/**
 * Turns what a form holds into a clean value: `readers` read the typed fields, then `validate` applies the schema
 * that the server uses. Gives `{ value }`, or `{ fields }` with every problem at once.
 */
export const cleanTyped = (typed, { readers = {}, validate }) => {
    const read = { ...typed };
    const unreadable = {};
    for (const [name, reader] of Object.entries(readers)) {
        try {
            read[name] = reader(typed[name]);
        } catch (error) {
            if (!(error instanceof TypingError)) throw error;
            unreadable[name] = error.message;
            read[name] = null;
        }
    }
    try {
        const value = validate(read);
        return Object.keys(unreadable).length === 0 ? { value } : { fields: unreadable };
    } catch (error) {
        if (!(error instanceof InvalidInput)) throw error;
        return { fields: { ...error.fields, ...unreadable } };
    }
};

/** For previews while typing, where half a value is no error yet. */
export const readOrNull = (reader, text) =>
    cleanTyped({ text }, { readers: { text: reader }, validate: (read) => read.text }).value ?? null;
