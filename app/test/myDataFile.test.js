import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { discardMyData, handOverMyData } from '../src/utils/myDataFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('my data goes to the share sheet as a JSON file, which can then be discarded', async () => {
    await handOverMyData('{"old":true}');
    await handOverMyData('{"name":"Niccolò"}');
    const file = new File(Paths.cache, 'i-miei-dati.json');
    expect(await file.text()).toBe('{"name":"Niccolò"}');
    expect(Sharing.shareAsync).toHaveBeenLastCalledWith(
        file.uri,
        expect.objectContaining({ mimeType: 'application/json' }),
    );
    await discardMyData();
    expect(file.exists).toBe(false);
});
