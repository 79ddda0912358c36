import { Directory, File, Paths } from 'expo-file-system';

/** One of the folders for the signed-in account's files. They lie in the cache, which no backup copies. */
export const privateFolder = (...path) => new Directory(Paths.cache, ...path);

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
