import { ValidationError } from 'yup';

/** `fields` maps each bad field to its Italian message. */
export class InvalidInput extends Error {
    constructor(fields) {
        super(Object.values(fields)[0]);
        this.fields = fields;
    }
}

export const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const isGiven = (value) => value !== undefined;

/** The schema's own fields, from the input or else from `base`: defaults, or what is stored when patching. */
const fill = (schema, input, base) =>
    Object.fromEntries(
        Object.keys(schema.fields)
            .map((name) => [name, [input[name], base[name]].find(isGiven)])
            .filter(([, value]) => isGiven(value)),
    );

export const requireRecord = (input) => {
    if (!isRecord(input)) throw new InvalidInput({ body: 'I dati inviati non sono un oggetto JSON' });
    return input;
};

/** The clean value, without unknown fields, or InvalidInput. */
export const check = (schema, input, { base = {}, context } = {}) => {
    try {
        const options = { abortEarly: false, disableStackTrace: true, context };
        return schema.validateSync(fill(schema, requireRecord(input), base), options);
    } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        const fields = {};
        for (const { path, message } of error.inner) fields[path] ??= message;
        throw new InvalidInput(fields);
    }
};
