// The whole app on each phone platform's own modules, against the real server.
import './support/network';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { WebSocket } from 'ws';
import { addDays } from '../../domain/dates';
import { showDate } from '../../domain/display';
import App from '../App';
import { listEntries, sendEntry } from '../src/api/entries';
import { todayInRome } from '../src/utils/today';
import { costOf, openFirm } from './support/firm';

jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    useFonts: () => [true, null],
    isLoaded: () => true,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native/Libraries/Utilities/useWindowDimensions', () => ({
    __esModule: true,
    default: () => ({ width: 390, height: 844, fontScale: 1, scale: 3 }),
}));

// Like a phone's WebSocket, this one takes headers as its third argument.
globalThis.WebSocket = class extends WebSocket {
    constructor(url, protocols, options) {
        super(url, protocols ?? undefined, options);
        this.on('error', () => {});
    }
};

const PATIENT = { timeout: 20_000 };

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENT));

const pickInCalendar = async (date) => {
    await press('Calendario: Data');
    const picker =
        Platform.OS === 'android'
            ? DateTimePickerAndroid.open.mock.calls[0][0]
            : screen.UNSAFE_getByType('DateTimePicker').props;
    await act(() => picker.onValueChange({}, new Date(`${date}T00:05:00`)));
};

test('a cost typed on the phone raises its alert, and another device’s cost arrives by the socket', async () => {
    const firm = await openFirm();
    const yesterday = addDays(todayInRome(), -1);
    // The app updates itself from the network and from timers, outside any act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    render(<App />);

    await press(/Cantiere Nord/);
    await press(/Villa Bianchi/);
    await press('Aggiungi registrazione');
    fireEvent.changeText(await screen.findByLabelText('Importo fatturato, IVA esclusa'), '9.500');
    await pickInCalendar(yesterday);
    expect(screen.getByLabelText('Data')).toHaveDisplayValue(showDate(yesterday));
    await press('Salva');
    expect(await screen.findByText(/^Budget usato al 95%/, {}, PATIENT)).toBeOnTheScreen();
    expect((await listEntries(firm.projectId)).items).toMatchObject([{ actualCents: 950_000, date: yesterday }]);

    await sendEntry({ ...firm, entry: costOf(60_000) });
    expect(await screen.findByText(/^Budget superato di €.100,00/, {}, PATIENT)).toBeOnTheScreen();

    const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.calls[0];
    expect([reachabilityUrl, await reachabilityTest({ status: 200 })]).toEqual([
        `${process.env.EXPO_PUBLIC_API_URL}/health`,
        true,
    ]);
}, 120_000);
