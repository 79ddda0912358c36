import { shareAsync } from 'expo-sharing';
import { privateFolder, writeFile } from './files';

// A file stays after the share sheet closes, when the receiving app may still be reading it.
const outbox = () => privateFolder('outbox');

/** Opens the share sheet on `content`, a string or a Uint8Array, as a file called `name`. */
export const handOverFile = async ({ name, mimeType, UTI, title }, content) =>
    shareAsync(writeFile(outbox(), name, content), { mimeType, UTI, dialogTitle: title });
