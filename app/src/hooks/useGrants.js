// A project can be deleted while a form has it ticked, and then has no switch left by which to untick it.
import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { listProjectNames } from '../api/teams';

const isAmong = (projects, projectId) => projects.some(({ id }) => id === projectId);

/** Unticks the projects that leave the list. One that was never in it may only be newer than the list. */
export const useUntickDeleted = (projects) => {
    const form = useFormContext();
    const listed = useRef([]);
    useEffect(() => {
        if (!projects) return;
        const ticked = form.getValues('projectIds');
        const kept = ticked.filter((id) => isAmong(projects, id) || !isAmong(listed.current, id));
        listed.current = projects;
        if (kept.length < ticked.length) form.setValue('projectIds', kept);
    }, [projects, form]);
};

/** Wraps `save(access)`: where the server knows of a deletion first, it is tried again without that project. */
export const withoutDeletedProjects = (teamId, save) => (access) =>
    save(access).catch(async (error) => {
        if (!error.fields?.projectIds) throw error;
        const projects = await listProjectNames(teamId);
        return save({ ...access, projectIds: access.projectIds.filter((id) => isAmong(projects, id)) });
    });
