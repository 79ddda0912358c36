import { visibleParts } from '../access/feeds.js';
import { needs } from '../access/guardRoutes.js';
import { queryOf } from '../http/input.js';
import { activityPages, listActivity, presentActivity } from './queries.js';

export function activityRoutes(app) {
    app.get('/activity', needs('feed'), async (context) => {
        const page = activityPages.read(queryOf(context.request));
        const parts = await visibleParts(context);
        const lists = await Promise.all(parts.map((part) => listActivity(context.db, { ...part, ...page })));
        return activityPages.page(activityPages.merge(lists), page, presentActivity);
    });
}
