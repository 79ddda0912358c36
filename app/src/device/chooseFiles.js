import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/**
 * `[{ name, size, read, release }]`, empty if the user cancels. Any type is offered, since phones know none for .p7m.
 * The picker makes a copy of each file, which `release` removes.
 */
export const chooseFiles = async () => {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, size, uri }) => {
        const copy = new File(uri);
        return { name, size, read: () => copy.arrayBuffer(), release: () => copy.exists && copy.delete() };
    });
};
