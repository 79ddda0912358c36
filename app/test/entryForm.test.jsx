import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ENTRY_KINDS } from '../../domain/entryKinds';
import { readDate } from '../../domain/typed';
import DateInput from '../src/components/form/DateInput';
import { blankTypedEntry, entryRules } from '../src/forms/entryForm';
import { newId } from '../src/utils/ids';
import { cleanTyped } from '../src/utils/typedValues';

jest.mock('../src/components/form/CalendarButton', () => 'CalendarButton');

test('a blank entry of any kind cannot be saved', () => {
    const context = { project: { startDate: '2027-03-01', dueDate: '2027-09-30' }, known: [] };
    const missingIn = (kind) => {
        const typed = { ...blankTypedEntry('2027-03-01'), id: newId(), kind };
        return [kind, Object.keys(cleanTyped(typed, entryRules(typed, context)).fields)];
    };
    expect(Object.fromEntries(ENTRY_KINDS.map(missingIn))).toEqual({
        cost: ['actualCents'],
        log: ['hours'],
        cash: ['amountCents'],
        safety: ['type'],
    });
});

test('a date has a keypad that this phone knows, and an example that can be typed on it', () => {
    render(<DateInput label="Data" value="" readOnly />);
    const { keyboardType, placeholder } = screen.getByLabelText('Data').props;
    const expected = { ios: ['numbers-and-punctuation', 'gg/mm/aaaa'], android: ['numeric', 'gg.mm.aaaa'] };
    expect([keyboardType, placeholder]).toEqual(expected[Platform.OS]);
    expect(readDate(placeholder.replace('gg', '01').replace('mm', '03').replace('aaaa', '2027'))).toBe('2027-03-01');
});
