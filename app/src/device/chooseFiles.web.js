import { getDocumentAsync } from 'expo-document-picker';

export const chosenFileOf = (file) => ({ name: file.name, size: file.size, read: () => file.arrayBuffer() });

export const chooseFiles = async () => {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).map(({ file, uri }) => ({ ...chosenFileOf(file), release: () => URL.revokeObjectURL(uri) }));
};
