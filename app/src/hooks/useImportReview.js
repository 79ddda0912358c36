import { lruMemoize } from '@reduxjs/toolkit';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { reviewOf } from '../../../domain/imports/review';
import { lookupsSoughtBy } from '../../../domain/imports/sought';
import { readKnown } from '../api/imports';
import { keys } from '../api/queryKeys';
import { groupsOf } from '../imports/groups';
import { useKeptValue } from './useKeptValue';

/** For answers that are large, and of no use once their screen has closed. */
export const UNSTORED_QUERY = { gcTime: 0, meta: { isUnstored: true } };

export const useImportDraft = (teamId) => useKeptValue(`review.${teamId}`);

// Several screens of the stack show the same review.
const reviewed = lruMemoize((draft, known) => {
    const rows = reviewOf(draft.rows, known);
    const projectsById = new Map(known.projects.map((project) => [project.id, project]));
    return { draft, rows, groups: groupsOf(rows, draft.skipped), projectsById, version: known.version };
});

/** The team's draft, compared with what is stored. `review` is missing until both are there. */
export const useImportReview = (teamId) => {
    const [draft, change] = useImportDraft(teamId);
    const query = useQuery({
        queryKey: [...keys.imports(teamId), 'known', draft?.id, draft?.revision],
        queryFn: () => readKnown(teamId, [...lookupsSoughtBy(draft.rows)]),
        enabled: Boolean(draft),
        placeholderData: keepPreviousData,
        ...UNSTORED_QUERY,
    });
    const isCurrent = !query.isPlaceholderData;
    const review = draft && query.data && { ...reviewed(draft, query.data), teamId, change, isCurrent };
    return { query, draft, review };
};
