import { InvalidInput } from '../../../domain/schemas/check';

/** For a `catch` in a form's save: shows a refusal under the field that `fieldByCode` names for its code. */
export const underField = (fieldByCode) => (error) => {
    const field = fieldByCode[error.code];
    throw field ? new InvalidInput({ [field]: error.message }) : error;
};
