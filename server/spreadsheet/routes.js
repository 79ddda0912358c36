import { check } from '../../domain/schemas/check.js';
import { spreadsheetSchema } from '../../domain/schemas/report.js';
import { SPREADSHEET_TYPE, spreadsheetNameOf } from '../../domain/spreadsheet.js';
import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { queryOf } from '../http/input.js';

async function sendSpreadsheet(context) {
    const { request, reply, caller, quotas, longReads } = context;
    const period = check(spreadsheetSchema, queryOf(request));
    quotas.pace('exports', caller.id);
    const file = await longReads.answer(
        context,
        'spreadsheet',
        { part: visibleParts(context)[0], period },
        { type: SPREADSHEET_TYPE },
    );
    reply.header('content-disposition', `attachment; filename="${spreadsheetNameOf(period)}"`);
    return file;
}

export function spreadsheetRoutes(app) {
    app.get('/teams/:teamId/spreadsheet', { ...needs('team', 'amounts.read'), compress: false }, sendSpreadsheet);
}
