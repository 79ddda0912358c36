import { useState } from 'react';
import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Column from '../primitives/Column';
import DialogCard from '../primitives/DialogCard';
import RadioRow from '../primitives/RadioRow';

const SIDES = ['theirs', 'mine'];

/** Shows `conflicts` from `conflictsOf`. No side is preselected, so no stray tap can replace anybody's value. */
const ConflictDialog = ({ conflicts, onAnswer }) => {
    const [choices, setChoices] = useState({});
    const clashes = conflicts.filter(({ change }) => !change);
    return (
        <DialogCard
            title={t('conflict.title')}
            message={t(clashes.length > 0 ? 'conflict.choose' : 'conflict.bothKept')}
            icon="users"
            tone="warn"
            onClose={() => onAnswer(null)}
        >
            {conflicts.map(({ label, change, ...values }) => (
                <Column key={label} role={change ? undefined : 'radiogroup'} aria-label={change ? undefined : label}>
                    <AppText variant="strong">{label}</AppText>
                    {change ? (
                        <AppText>{change}</AppText>
                    ) : (
                        SIDES.map((side) => (
                            <RadioRow
                                key={side}
                                title={values[side]}
                                hint={t(`conflict.sides.${side}`)}
                                selected={choices[label] === side}
                                onPress={() => setChoices({ ...choices, [label]: side })}
                            />
                        ))
                    )}
                </Column>
            ))}
            <Button
                label={t('conflict.save')}
                disabled={clashes.some(({ label }) => !choices[label])}
                onPress={() => onAnswer(choices)}
            />
            <Button label={t('conflict.back')} variant="plain" onPress={() => onAnswer(null)} />
        </DialogCard>
    );
};

export default ConflictDialog;
