// What becomes of queued items when the user changes one. Each function gives items to queue in their place.
import { isSame, pick } from '../../../domain/records';

const formOf = (item) => pick(item, ['projectId', 'entry']);

/** It remembers what the item said before, which the server may hold. */
export const changedItem = (item, changes) => {
    const changed = { ...item, ...changes };
    return isSame(formOf(item), formOf(changed))
        ? changed
        : { ...changed, earlier: [...(item.earlier ?? []), formOf(item)] };
};

const unlinked = (entry) => (entry.parentId ? { ...entry, parentId: null, final: false } : entry);

const linkedTo = (item, queue) =>
    queue.filter(({ entry, isRemoval }) => entry.parentId === item.entry.id && !isRemoval);

/** The lines that waited under an item that is being discarded. As on the server, they stay, unlinked. */
export const itemsLeftBy = (item, queue) =>
    linkedTo(item, queue).map((line) => changedItem(line, { entry: unlinked(line.entry) }));

/** A purchase that is all in the queue moves whole. A line whose order is already saved leaves it behind. */
export const movedItems = (item, queue, place) => {
    const head = queue.find(({ entry, isRemoval }) => entry.id === item.entry.parentId && !isRemoval) ?? item;
    return [
        changedItem(head, { ...place, entry: unlinked(head.entry) }),
        ...linkedTo(head, queue).map((line) => changedItem(line, place)),
    ];
};

/** Whether it was refused because its project is gone, or closed to this user. No correction helps then. */
export const isStranded = ({ rejection }) => rejection?.status === 403 || rejection?.status === 404;
