import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { signedInAccountId } from '../api/session';
import { privateFolder, writeFile } from '../device/files';
import { t } from '../locales';
import { PAPER } from './paper';

const reportsFolder = (exportId) => privateFolder('reports', exportId);

/** By the export's id and not its `fileUrl`, because iOS moves an app's folders when it is updated. */
export const storedPdfOf = (exportId) => {
    const folder = reportsFolder(exportId);
    return (folder.exists && folder.list()[0]?.uri) || null;
};

export const sharePdf = (uri) =>
    shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: t('report.title') });

/** Prints, stores and shares the document. `onStored` gets the file's address before the share sheet opens. */
export const deliverPdf = async ({ id, createdBy }, { name, html }, onStored) => {
    const { width, height, border } = PAPER;
    const margins = { top: border, right: border, bottom: border, left: border };
    // iOS takes its margins from here and Android from the CSS. Android would also enlarge the text with the system's.
    const { uri, base64 } = await printToFileAsync({ html, width, height, margins, textZoom: 100, base64: true });
    // Expo Go on Android prints outside the folders that a project may touch, where the file cannot be seen or moved.
    const printed = new File(uri);
    if (printed.exists) printed.delete();
    if (signedInAccountId() !== createdBy) return;

    const storedUri = writeFile(reportsFolder(id), `${name}.pdf`, base64, { encoding: 'base64' });
    onStored(storedUri);
    await sharePdf(storedUri);
};
