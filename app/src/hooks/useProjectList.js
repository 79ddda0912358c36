import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { projectSortChosen } from '../store/settingsSlice';
import { useDebounced } from './useDebounced';
import { useProjects } from './useProjects';

/** What the list of projects shows: its tab, search, order, and the `focus` chosen on the summary. */
export const useProjectList = (teamId) => {
    const dispatch = useDispatch();
    const sort = useSelector((state) => state.settings.projectSort);
    const [{ archived, focus }, setView] = useState({ archived: false });
    const [search, setSearch] = useState('');
    const typed = useDebounced(search.trim());
    const q = search === '' ? '' : typed;
    const inArchive = { archived: true, q, sort: 'newest' };
    const list = useProjects(teamId, archived ? inArchive : { archived, q, sort, only: q ? undefined : focus?.only });
    const looksInArchive = Boolean(q) && !archived;
    const archivedMatches = useProjects(teamId, inArchive, looksInArchive).items;

    return {
        list,
        archived,
        q,
        search,
        sort,
        focus: q ? undefined : focus,
        hasArchivedMatches: looksInArchive && archivedMatches.length > 0,
        setSearch,
        setSort: (chosen) => dispatch(projectSortChosen(chosen)),
        setArchived: (isArchived) => setView({ archived: isArchived }),
        setFocus: (chosen) => setView({ archived: false, focus: chosen }),
    };
};
