import { addDays } from '../dates.js';
import { isInspection } from '../entries.js';

export const SAFETY_WINDOW_DAYS = 90;
export const SAFETY_POINTS = { near_miss: -2, minor: -10, lost_time: -25, inspection_ok: 2 };

export const safetyIndexOf = (days, today) => {
    const windowOpensAfter = addDays(today, -SAFETY_WINDOW_DAYS);
    let index = 100;
    for (const { date, safety } of days) {
        if (safety.length === 0 || date <= windowOpensAfter) continue;
        for (const [, type] of safety) {
            if (date > today && isInspection(type)) continue;
            // Clamped at each step, so an earlier inspection cannot cancel a later injury.
            index = Math.min(100, Math.max(0, index + SAFETY_POINTS[type]));
        }
    }
    return index;
};
