import { t } from '../locales';

let address = null;

export const discardMyData = async () => URL.revokeObjectURL(address);

export const handOverMyData = async (json) => {
    discardMyData();
    address = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: address, download: t('settings.dataFileName') }).click();
};
