import { object } from 'yup';
import { vatNumber } from '../imports/schemas.js';
import { LIMITS } from '../limits.js';
import { ASSIGNABLE_ROLES } from '../vocabulary.js';
import { choice, email, flag, isUuid, setOf, text, uuid } from './fields.js';

export const teamSchema = object({ name: text(LIMITS.teamNameMin, LIMITS.teamName) });

export const teamChangeSchema = teamSchema.shape({ vatNumber: vatNumber() });

export const membershipSchema = object({
    role: choice(ASSIGNABLE_ROLES),
    seesAmounts: flag().default(true),
    allProjects: flag().default(false),
    projectIds: setOf(isUuid, LIMITS.grants, `Indica al massimo ${LIMITS.grants} progetti del team`).default(() => []),
});

export const inviteSchema = membershipSchema.shape({ email: email() });

export const transferSchema = object({ userId: uuid() });
