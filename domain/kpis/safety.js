import { addDays } from '../dates.js';
import { isInspection } from '../entryKinds/safety.js';
import { daysAfter } from '../totals.js';

const SAFETY_WINDOW_DAYS = 90;
export const SAFETY_POINTS = { near_miss: -2, minor: -10, lost_time: -25, inspection_ok: 2 };

export const safetyIndexOf = (days, today) => {
    let index = 100;
    for (const { date, safety } of daysAfter(days, addDays(today, -SAFETY_WINDOW_DAYS))) {
        const isUpcoming = date > today;
        for (const { 1: type } of safety) {
            if (isUpcoming && isInspection(type)) continue;
            // Clamped at each step, so an earlier inspection cannot cancel a later injury.
            index = Math.min(100, Math.max(0, index + SAFETY_POINTS[type]));
        }
    }
    return index;
};
