// A browser keeps no file: its print dialog saves the PDF. expo-print would print the app's own page there.
import { onDiscardOfPrivateFiles } from '../device/privateFiles';

// It stays until the next report, because some browsers return from print() while their dialog still reads it.
let frame = null;

onDiscardOfPrivateFiles(() => frame?.remove());

export const storedPdfOf = () => null;

export const sharePdf = () => Promise.reject(new Error('A browser has no stored PDF to share'));

export const deliverPdf = async (_, { name, html }) => {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: name, inert: true });
    frame.sandbox = 'allow-same-origin allow-modals';
    frame.style = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    // The dialog proposes the tab's title as the file's name.
    const { title } = document;
    document.title = name;
    frame.contentWindow.print();
    document.title = title;
};
