import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { t } from '../locales';

const dataFile = () => new File(Paths.cache, t('settings.dataFileName'));

export const handOverMyData = async (json) => {
    const file = dataFile();
    file.create({ overwrite: true });
    file.write(json);
    await Sharing.shareAsync(file.uri, {
        mimeType: 'application/json',
        UTI: 'public.json',
        dialogTitle: t('settings.download'),
    });
};

/** Not done straight after sharing, when the receiving app may still be reading the file. */
export const discardMyData = async () => {
    const file = dataFile();
    if (file.exists) file.delete();
};
