import { useQuery } from '@tanstack/react-query';
import { chooseForSupplier, listIgnoredSuppliers } from '../api/imports';
import { keys } from '../api/queryKeys';
import { t } from '../locales';
import { useAction } from './useAction';

const keyOf = (teamId) => [...keys.team(teamId), 'ignoredSuppliers'];

export const useIgnoredSuppliers = (teamId) =>
    useQuery({ queryKey: keyOf(teamId), queryFn: () => listIgnoredSuppliers(teamId) }).data ?? [];

/** `run({ supplier, supplierVat, ignored })`. */
export const useSupplierChoice = (teamId, onDone) =>
    useAction((choice) => chooseForSupplier(teamId, choice), {
        teamId,
        stale: [keyOf(teamId)],
        done: ({ supplier, supplierVat, ignored }) =>
            t(`imports.ignored.${ignored ? 'added' : 'removed'}`, { name: supplier || supplierVat }),
        onDone,
    });
