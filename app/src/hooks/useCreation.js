import { useRef } from 'react';
import { changesBetween } from '../../../domain/records';
import { ApiError } from '../api/ApiError';
import { t } from '../locales';
import { newId } from '../utils/ids';

/**
 * Gives `create(wanted, { send, amend, undo })`, which makes one record however often the form is saved. After a lost
 * reply the server answers with what it stored the first time. Where the form has changed since, that record is
 * corrected by `amend(stored)`, or else taken back by `undo(stored)` and made anew.
 */
export const useCreation = () => {
    const id = useRef(null);
    const create = async (wanted, steps) => {
        const isRetry = id.current !== null;
        id.current = id.current ?? newId();
        const stored = await steps.send({ ...wanted, id: id.current });
        if (stored.deleted) {
            id.current = null;
            throw new ApiError({ status: 409, code: 'deleted', message: t('errors.deletedSince') });
        }
        if (!isRetry || Object.keys(changesBetween(stored, wanted)).length === 0) return stored;
        if (steps.amend) return steps.amend(stored);
        await steps.undo(stored);
        id.current = null;
        return create(wanted, steps);
    };
    return create;
};
