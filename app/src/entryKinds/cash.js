import { showAmount, showEuro, withSign } from '../../../domain/display';
import { readAmount } from '../../../domain/typed';
import { CASH_DIRECTIONS } from '../../../domain/vocabulary';
import { optionsFrom, t } from '../locales';

export const CASH = {
    icon: 'credit-card',
    blank: { direction: 'in', amountCents: '', description: '' },
    fields: [
        {
            name: 'amountCents',
            type: 'amount',
            large: true,
            isFirst: true,
            label: t('entryForm.cashAmount'),
            hint: t('entryForm.cashHint'),
        },
        { name: 'direction', label: t('entryForm.direction'), options: optionsFrom(CASH_DIRECTIONS, 'directions') },
        { name: 'description', label: t('entryForm.description'), placeholder: t('entryForm.cashPlaceholder') },
        { name: 'date', hint: t('entryForm.futureHint') },
    ],
    readers: { amountCents: readAmount },
    typedOf: ({ direction, amountCents, description }) => ({
        direction,
        amountCents: showAmount(amountCents),
        description,
    }),
    summaryOf: ({ direction, amountCents, description }) => ({
        icon: direction === 'in' ? 'arrow-down-left' : 'arrow-up-right',
        tone: direction === 'in' ? 'good' : 'warn',
        title: description || t(`directions.${direction}`),
        detail: description && t(`directions.${direction}`),
        figure: withSign(direction === 'in' ? amountCents : -amountCents, showEuro),
    }),
};
