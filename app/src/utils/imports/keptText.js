// In files, because a long review would take the room that AsyncStorage must keep for the queue.
import { File } from 'expo-file-system';
import { privateFolder, writeFile } from '../deviceFiles';

const folder = privateFolder('imports');

export const readKeptText = async (name) => {
    const file = new File(folder(), name);
    return file.exists ? file.text() : undefined;
};

export const keepText = async (name, text) => writeFile(folder(), name, text);
