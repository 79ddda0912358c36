import { onAccountChange } from '../api/session';
import { createEmitter } from './emitter';

// Reports and spreadsheets leave the device with the account, or with its right to see them.
const discards = createEmitter();

export const onDiscardOfPrivateFiles = discards.subscribe;

export const discardPrivateFiles = discards.emit;

onAccountChange(({ previousAccountId }) => previousAccountId && discardPrivateFiles());
