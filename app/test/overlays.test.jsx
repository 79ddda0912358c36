// Sheets, dialogs and the calendar, on each platform's own components.
import { useState } from 'react';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Keyboard, Modal, NativeModules, Platform } from 'react-native';
import ActionSheet from '../src/components/primitives/ActionSheet';
import FeedbackProvider from '../src/components/providers/FeedbackProvider';
import CalendarButton from '../src/components/form/CalendarButton';
import { useFeedback } from '../src/hooks/useFeedback';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native/Libraries/Modal/Modal', () => require('./support/modal'));

const onIos = Platform.OS === 'ios';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

// VoiceOver's escape gesture, or Android's back button.
const goBack = (label) =>
    act(async () =>
        onIos
            ? fireEvent(screen.getAllByLabelText(label).at(-1), 'accessibilityEscape')
            : fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
    );

const Menu = ({ onAnswers }) => {
    const [isOpen, setIsOpen] = useState(true);
    const { confirm } = useFeedback();
    const askTwice = async () =>
        onAnswers(await confirm({ title: 'Prima', confirmLabel: 'Sì' }), await confirm({ title: 'Seconda' }));
    const actions = [{ title: 'Elimina', onPress: askTwice }];
    return isOpen && <ActionSheet title="Azioni" actions={actions} onClose={() => setIsOpen(false)} />;
};

test('a dialog follows a sheet, and another follows that one, at once', async () => {
    const onAnswers = jest.fn();
    render(<Menu onAnswers={onAnswers} />, { wrapper: FeedbackProvider });
    await press('Elimina');
    expect(screen.queryByText('Azioni')).toBeNull();
    await press('Sì');
    expect(screen.getByText('Seconda')).toBeOnTheScreen();
    await goBack('Seconda');
    expect(onAnswers.mock.calls).toEqual([[true, false]]);
    expect(screen.toJSON()).toBeNull();
});

test('a question shows over an open sheet, and declines the one that it replaces', async () => {
    const wrapper = ({ children }) => (
        <FeedbackProvider>
            <Menu />
            {children}
        </FeedbackProvider>
    );
    const { confirm } = renderHook(useFeedback, { wrapper }).result.current;
    const answers = [];
    await act(async () => void answers.push(confirm({ title: 'Prima' })));
    await act(async () => void answers.push(confirm({ title: 'Seconda', confirmLabel: 'Sì' })));
    await press('Sì');
    expect(await Promise.all(answers)).toEqual([false, true]);
    expect(screen.getByText('Azioni')).toBeOnTheScreen();
});

describe('the calendar', () => {
    const onPick = jest.fn();
    // Just after midnight and just before it, where a day read in the wrong time zone would slip.
    const [early, late] = [new Date('2027-04-10T00:05:00'), new Date('2028-04-10T23:55:00')];

    beforeEach(() => {
        onPick.mockClear();
        render(<CalendarButton label="Data" date="2027-03-10" onPick={onPick} />);
    });

    if (onIos) {
        const picker = () => screen.UNSAFE_getByType('RNDateTimePicker');
        const turnWheelTo = (date) => fireEvent(picker(), 'change', { nativeEvent: { timestamp: date.getTime() } });

        test('stays open while the month and year wheels turn, and gives the day once confirmed', async () => {
            await press('Data');
            turnWheelTo(early);
            turnWheelTo(late);
            expect(onPick).not.toHaveBeenCalled();
            await press('Usa questa data');
            expect(onPick.mock.calls).toEqual([['2028-04-10']]);
            expect(screen.queryByText('Usa questa data')).toBeNull();
        });

        test('forgets a day that was not confirmed', async () => {
            await press('Data');
            turnWheelTo(early);
            await goBack('Data');
            await press('Data');
            await press('Usa questa data');
            expect(onPick.mock.calls).toEqual([['2027-03-10']]);
        });
    } else {
        test('gives the day that the system’s dialog confirms, and none when it is dismissed', async () => {
            for (const date of [early, null, late]) {
                NativeModules.RNCDatePicker.open.mockResolvedValue(
                    date ? { action: 'dateSetAction', timestamp: date.getTime() } : { action: 'dismissedAction' },
                );
                await press('Data');
            }
            expect(onPick.mock.calls).toEqual([['2027-04-10'], ['2028-04-10']]);
        });
    }
});

if (onIos) {
    test('an overlay puts away the keyboard, which would cover it', () => {
        const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
        render(<Menu />, { wrapper: FeedbackProvider });
        expect(dismiss).toHaveBeenCalledTimes(1);
    });
}
