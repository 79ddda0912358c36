import { check } from '../../../domain/schemas/check';
import { useTypedForm } from './useTypedForm';

/** A `useTypedForm` whose fields need no reading: what is typed goes straight to the server's `schema`. */
export const useSchemaForm = (schema, defaultValues, teamId) =>
    useTypedForm({ defaultValues, rulesFor: () => ({ validate: (typed) => check(schema, typed) }), teamId });
