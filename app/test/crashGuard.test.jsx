import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import CrashGuard from '../src/components/providers/CrashGuard';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

test('a screen that fails to draw gives an Italian message and a retry', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const readTitle = jest.fn(() => undefined.title);
    const Fragile = () => <Text>{readTitle()}</Text>;
    render(
        <CrashGuard>
            <Fragile />
        </CrashGuard>,
    );
    expect(screen.getByText('Qualcosa non ha funzionato')).toBeOnTheScreen();

    readTitle.mockImplementation(() => 'Progetti');
    fireEvent.press(screen.getByRole('button', { name: 'Riprova' }));
    expect(screen.getByText('Progetti')).toBeOnTheScreen();
});
