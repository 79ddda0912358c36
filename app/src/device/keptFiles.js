import { File } from 'expo-file-system';
import { privateFolder, writeFile } from './files';

const FOLDERS = ['reports', 'outbox', 'imports'];

export const removePrivateFiles = () =>
    FOLDERS.map((name) => privateFolder(name)).forEach((folder) => folder.exists && folder.delete());

// In files, because a long review would take the room that AsyncStorage must keep for the queue.
export const readKeptText = async (name) => {
    const file = new File(privateFolder('imports'), name);
    return file.exists ? file.text() : undefined;
};

export const keepText = async (name, text) => writeFile(privateFolder('imports'), name, text);
