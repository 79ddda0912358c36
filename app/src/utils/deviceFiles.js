import { Directory, File, Paths } from 'expo-file-system';
import { onDiscardOfPrivateFiles } from './privateFiles';

/**
 * Gives `(...path) => Directory` under a folder for the signed-in account's files, which goes when the account does.
 * It lies in the cache, which no backup copies.
 */
export const privateFolder = (name) => {
    const folderAt = (...path) => new Directory(Paths.cache, name, ...path);
    onDiscardOfPrivateFiles(() => {
        if (folderAt().exists) folderAt().delete();
    });
    return folderAt;
};

/** Gives the file's address. A write that fails leaves no half file to be shared later. */
export const writeFile = (folder, name, content, options = {}) => {
    const file = new File(folder, name.replace(/[/\\]/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    try {
        file.write(content, options);
    } catch (error) {
        file.delete();
        throw error;
    }
    return file.uri;
};
