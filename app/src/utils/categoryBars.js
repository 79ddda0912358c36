import { worstFirst } from '../../../domain/kpis/economic';

/** The categories that have costs, worst first, each with its bars in percent of the longest. */
export const categoryRowsOf = ({ byCategory }) => {
    const rows = worstFirst(byCategory).filter((row) => row.actualCents || row.estimatedCents || row.expectedCents);
    const largestCents = Math.max(1, ...rows.flatMap((row) => [row.actualCents, row.estimatedCents]));
    const share = (cents) => (Math.max(0, cents) / largestCents) * 100;
    return rows.map((row) => ({
        ...row,
        bars: {
            within: share(Math.min(row.actualCents, row.estimatedCents)),
            over: share(row.varianceCents),
            estimate: share(row.estimatedCents),
        },
    }));
};
