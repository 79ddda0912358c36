import { showDate } from '../../../domain/display';
import { check } from '../../../domain/schemas/check';
import { spreadsheetSchema } from '../../../domain/schemas/report';
import { SPREADSHEET_TYPE, spreadsheetNameOf } from '../../../domain/spreadsheet';
import { readDate } from '../../../domain/typed';
import { ApiError } from '../api/ApiError';
import { readSpreadsheet } from '../api/exports';
import { handOverFile } from '../device/handOverFile';
import { t } from '../locales';
import { PERIODS } from '../utils/periods';
import { todayInRome } from '../utils/today';
import { useTypedForm } from './useTypedForm';

const rulesFor = ({ period }) => ({
    readers: period === 'custom' ? { from: readDate, to: readDate } : {},
    validate: (read) => check(spreadsheetSchema, PERIODS[period]?.(todayInRome()) ?? read),
});

export const useSpreadsheetForm = (teamId) => {
    const { from, to } = PERIODS.previousMonth(todayInRome());
    const defaultValues = { period: 'previousMonth', from: showDate(from), to: showDate(to) };
    const { form, submitWith } = useTypedForm({ defaultValues, rulesFor, teamId });

    const create = submitWith(async (period) => {
        const file = {
            name: spreadsheetNameOf(period),
            mimeType: SPREADSHEET_TYPE,
            UTI: 'org.openxmlformats.spreadsheetml.sheet',
            title: t('spreadsheet.title'),
        };
        await handOverFile(file, await readSpreadsheet(teamId, period)).catch(() => {
            throw new ApiError({ status: 0, code: 'file_failed', message: t('spreadsheet.failed') });
        });
    });

    return { form, create };
};
