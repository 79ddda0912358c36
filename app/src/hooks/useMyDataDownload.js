import { readMyData } from '../api/account';
import { handOverFile } from '../device/handOverFile';
import { t } from '../locales';
import { useAction } from './useAction';

const MY_DATA_FILE = {
    name: t('settings.dataFileName'),
    title: t('settings.download'),
    mimeType: 'application/json',
    UTI: 'public.json',
};

const downloadMyData = async () => {
    const json = JSON.stringify(await readMyData(), null, 2);
    await handOverFile(MY_DATA_FILE, json).catch((cause) => {
        throw new Error(t('settings.downloadFailed'), { cause });
    });
};

export const useMyDataDownload = () => useAction(downloadMyData);
