import { useEffect, useRef, useState } from 'react';
import { IMPORT_LIMITS } from '../../../domain/imports/limits';
import { previewImport } from '../api/imports';
import { withFindings } from '../imports/draft';
import { findingsWithin, readFiles } from '../imports/reading';
import { Abandoned } from '../utils/Abandoned';
import { useRefusal } from './useAction';
import { useImportDraft } from './useImportReview';
import { useVatNumber } from './useVatNumber';

/**
 * `read(files)` adds their rows to the team's review, and then calls `onRead`. Meanwhile `reading` holds the progress,
 * and any `question` that waits for the user. If nothing could be read, `failures` says why.
 */
export const useImportReading = ({ teamId, projectId }, onRead) => {
    const [draft, changeDraft] = useImportDraft(teamId);
    const { vatNumber } = useVatNumber(teamId);
    const onRefusal = useRefusal(teamId);
    const [progress, setProgress] = useState(null);
    const [question, setQuestion] = useState(null);
    const [failures, setFailures] = useState([]);
    const cancellation = useRef(null);
    useEffect(() => () => cancellation.current?.abort(), []);

    const findingsIn = async (files, signal) => {
        const ask = (kind, subject) =>
            new Promise((answer, reject) => {
                signal.addEventListener('abort', () => reject(new Abandoned()));
                setQuestion({ kind, ...subject, answer });
            }).finally(() => setQuestion(null));
        const onFile = (place) => setProgress({ name: files[place].name, place, count: files.length, sentShare: 0 });
        const onUploadProgress = (event) => setProgress((last) => last && { ...last, sentShare: event.progress ?? 0 });
        const send = (content, options) =>
            previewImport(teamId, content, { ...options, projectId }, { signal, onUploadProgress }).catch((error) => {
                if (error instanceof Abandoned || [400, 413].includes(error.status)) throw error;
                onRefusal(error);
                return ask('retry', { error }).then(() => send(content, options));
            });
        const findings = await readFiles(files, { vatNumber, send, ask, onFile });
        return findingsWithin(IMPORT_LIMITS.rows - (draft?.rows.length ?? 0), files, findings);
    };

    const take = (found) => {
        if (found.rows.length === 0 && found.skipped.every(({ unreadable }) => unreadable))
            return setFailures(found.skipped);
        changeDraft((latest) => withFindings(latest, found));
        return onRead();
    };

    const read = (files) => {
        if (files.length === 0 || cancellation.current) return;
        cancellation.current = new AbortController();
        setFailures([]);
        findingsIn(files, cancellation.current.signal)
            .then(take, (error) => error instanceof Abandoned || Promise.reject(error))
            .finally(() => {
                cancellation.current = null;
                setProgress(null);
                for (const { release } of files) release?.();
            });
    };

    const cancel = () => cancellation.current?.abort();
    return { read, failures, reading: progress && { ...progress, teamId, question, cancel } };
};
