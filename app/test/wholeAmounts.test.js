import { keepAmountsWhole } from '../src/wording/wholeAmounts';

test('a line cannot break between an amount’s sign, its euro and its digits', () => {
    expect(keepAmountsWhole('Saldo a -€ 1.500,00, sotto € 0,00')).toBe(
        'Saldo a -\u2060€\u00A01.500,00, sotto €\u00A00,00',
    );
});
