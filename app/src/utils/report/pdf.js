import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { onAccountChange, signedInAccountId } from '../../api/session';
import { t } from '../../locales';
import { PAPER } from './paper';

// In the cache, which no backup copies: reports hold the firm's margins, and a missing one is simply rebuilt.
const reportsFolder = (...path) => new Directory(Paths.cache, 'reports', ...path);

onAccountChange(({ previousAccountId }) => {
    if (previousAccountId && reportsFolder().exists) reportsFolder().delete();
});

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
    const printed = new File((await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri);
    if (signedInAccountId() !== createdBy) return printed.delete();

    const folder = reportsFolder(id);
    folder.create({ intermediates: true });
    const stored = new File(folder, `${name}.pdf`);
    await printed.move(stored);
    onStored(stored.uri);
    await sharePdf(stored.uri);
};
