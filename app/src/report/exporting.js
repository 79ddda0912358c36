import { addDays, earlierOf, laterOf } from '../../../domain/dates';
import { ApiError } from '../api/ApiError';
import { addExport, listCosts, recordExportFile } from '../api/exports';
import { readEconomics } from '../api/projects';
import { t } from '../locales';
import { documentOf } from './document';
import { deliverPdf, sharePdf, storedPdfOf } from './pdf';

// The device's own messages are in English.
const failInItalian = () => {
    throw new ApiError({ status: 0, code: 'pdf_failed', message: t('export.failed') });
};

// Costs may be dated before a project's start and after its due date.
const widenedToEveryCost = async (projectId, { periodFrom, periodTo }) => {
    const outside = await Promise.all([
        listCosts(projectId, { to: addDays(periodFrom, -1) }),
        listCosts(projectId, { from: addDays(periodTo, 1) }),
    ]);
    const dates = outside.flat().map(({ date }) => date);
    return {
        periodFrom: dates.reduce(earlierOf, periodFrom),
        periodTo: dates.reduce(laterOf, periodTo),
    };
};

export const exportReport = async (projectId, { id, periodFrom, periodTo, sections, audience, withEveryCost }) => {
    const asked = { periodFrom, periodTo };
    const period = withEveryCost && sections.includes('costTable') ? await widenedToEveryCost(projectId, asked) : asked;
    const changes = sections.includes('economic') ? (await readEconomics(projectId)).changes : [];
    const report = await addExport(projectId, { id, ...period, sections, audience });
    // The file is found again without the server's note of it, so losing that note must not cost the report.
    const onStored = (uri) => recordExportFile(report, uri).catch(() => null);
    await deliverPdf(report, documentOf({ ...report, changes }, audience), onStored).catch(failInItalian);
};

export const shareAgain = (past) => {
    const uri = storedPdfOf(past.id);
    return uri ? sharePdf(uri).catch(failInItalian) : exportReport(past.projectId, { ...past, id: undefined });
};
