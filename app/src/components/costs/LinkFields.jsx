import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { faceAmountOf } from '../../../../domain/costLines';
import { showDate, showEuro } from '../../../../domain/display';
import { canLink, purchaseOf, purchasesIn } from '../../../../domain/purchases';
import { categoryNameOf, costTitleOf } from '../../entryKinds/cost';
import { NO_PARENT, shareIn, typedUnder } from '../../entryKinds/costForm';
import { optionsFrom, t } from '../../locales';
import { joinDetails } from '../../utils/details';
import ChoiceField from '../form/ChoiceField';
import Labelled from '../form/Labelled';
import Chips from '../primitives/Chips';
import RadioRow from '../primitives/RadioRow';
import Sheet from '../primitives/Sheet';

const OFFERED_IN_PLACE = 3;
const MORE = 'more';

/** What a line may point to, latest first, each with the amount to know it by. */
const candidatesOf = (line, known) => {
    const purchases = purchasesIn(known);
    return known
        .filter((parent) => canLink(line, parent))
        .map((parent) => {
            const { isClosed, expectedCents } = purchaseOf(purchases.get(parent.id));
            const isOpen = line === 'billed' && !isClosed;
            return {
                ...parent,
                isClosed,
                isLikely: isOpen || line === 'credit',
                cents: isOpen ? expectedCents : faceAmountOf(parent),
            };
        })
        .reverse();
};

const ShareField = ({ known, isClosed }) => {
    const [actualCents, parentId, share] = useWatch({ name: ['actualCents', 'parentId', 'share'] });
    if (isClosed) return null;
    const value = shareIn({ actualCents, parentId, share }, known);
    return (
        <ChoiceField
            name="share"
            label={t('link.share')}
            options={optionsFrom(['final', 'part'], 'link.shares')}
            value={value}
            hint={t(`link.shareHints.${value || 'none'}`)}
        />
    );
};

/** The order that an invoice bills, or what a credit note refers to. */
const LinkFields = ({ line, known }) => {
    const form = useFormContext();
    const { field, fieldState } = useController({ name: 'parentId' });
    const category = useWatch({ name: 'category' });
    const [isListOpen, setIsListOpen] = useState(false);
    const candidates = candidatesOf(line, known);
    const chosen = candidates.find(({ id }) => id === field.value);
    const likely = candidates.filter(({ isLikely }) => isLikely);
    const inPlace = [...likely.filter((parent) => parent.category === category), ...likely];
    const offered = [...new Set([...[...new Set(inPlace)].slice(0, OFFERED_IN_PLACE), chosen].filter(Boolean))];
    // With no open order a new invoice has nothing to be asked.
    if (offered.length === 0 && !(field.value && candidates.length > 0) && !fieldState.error) return null;

    const choose = (id) => {
        setIsListOpen(id === MORE);
        if (id === MORE) return;
        const parent = candidates.find((candidate) => candidate.id === id);
        const { parentId, ...inherited } = parent ? typedUnder(parent, form.getValues()) : { parentId: NO_PARENT };
        for (const [name, value] of Object.entries(inherited)) form.setValue(name, value, { shouldDirty: true });
        field.onChange(parentId);
    };
    const labelOf = (parent) => joinDetails([costTitleOf(parent), showEuro(parent.cents)]);
    const options = [
        ...offered.map((parent) => ({ value: parent.id, label: labelOf(parent), icon: 'link' })),
        ...(candidates.length > offered.length ? [{ value: MORE, label: t(`link.more.${line}`) }] : []),
        { value: NO_PARENT, label: t(`link.none.${line}`) },
    ];
    const label = t(`link.labels.${line}`);
    const hint =
        chosen &&
        joinDetails([
            t('link.category', { name: categoryNameOf(chosen.category) }),
            chosen.isClosed && t('link.alreadyClosed'),
        ]);

    return (
        <>
            <Labelled label={label} hint={hint} error={fieldState.error?.message}>
                <Chips label={label} options={options} value={field.value} onChange={choose} />
            </Labelled>
            {chosen && line === 'billed' && <ShareField known={known} isClosed={chosen.isClosed} />}
            {isListOpen && (
                <Sheet title={label} onClose={() => setIsListOpen(false)}>
                    {candidates.map((parent) => (
                        <RadioRow
                            key={parent.id}
                            title={labelOf(parent)}
                            hint={joinDetails([
                                showDate(parent.date),
                                parent.supplier,
                                parent.documentNumber,
                                parent.isClosed && t('costMarks.closed'),
                            ])}
                            selected={parent === chosen}
                            onPress={() => choose(parent.id)}
                        />
                    ))}
                </Sheet>
            )}
        </>
    );
};

export default LinkFields;
