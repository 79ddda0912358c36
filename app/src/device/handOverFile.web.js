import { onDiscardOfPrivateFiles } from './privateFiles';

// It stays until the next file, because the browser goes on reading it after click() returns.
let address = null;

const discard = () => URL.revokeObjectURL(address);

onDiscardOfPrivateFiles(discard);

export const handOverFile = async ({ name, mimeType }, content) => {
    discard();
    address = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: address, download: name }).click();
};
