import { romeDateAt } from '../../../domain/dates';

export const todayInRome = () => romeDateAt(Date.now());
