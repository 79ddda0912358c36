// Reports, spreadsheets and reviews leave the device with the account, or with its right to see them.
import { createEmitter } from '../utils/emitter';
import { removePrivateFiles } from './keptFiles';

const discards = createEmitter();

/** For copies held in memory. */
export const onDiscardOfPrivateFiles = discards.subscribe;

export const discardPrivateFiles = () => {
    discards.emit();
    removePrivateFiles();
};
