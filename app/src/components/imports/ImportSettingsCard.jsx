import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useIgnoredSuppliers, useSupplierChoice } from '../../hooks/useIgnoredSuppliers';
import { useVatNumber } from '../../hooks/useVatNumber';
import { t } from '../../locales';
import { counted } from '../../wording/importTotals';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import MenuRow from '../primitives/MenuRow';
import Sheet from '../primitives/Sheet';

/** What earlier imports were told to remember, so that it can be corrected. */
const ImportSettingsCard = ({ teamId }) => {
    const navigation = useNavigation();
    const { vatNumber, canChange } = useVatNumber(teamId);
    const ignored = useIgnoredSuppliers(teamId);
    const choice = useSupplierChoice(teamId);
    const [isOpen, setIsOpen] = useState(false);
    if (!vatNumber && ignored.length === 0 && !isOpen) return null;
    return (
        <Card gap="xs">
            <MenuRow
                icon="hash"
                title={t('imports.vatNumber.label')}
                hint={vatNumber}
                onPress={canChange ? () => navigation.navigate('VatNumber', { teamId }) : undefined}
            />
            <MenuRow
                icon="slash"
                title={t('imports.ignored.title')}
                hint={counted('ignored.count', ignored.length)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('imports.ignored.title')} onClose={() => setIsOpen(false)}>
                    <AppText tone="muted">{t('imports.ignored.hint')}</AppText>
                    {ignored.map(({ supplier, supplierVat }) => (
                        <MenuRow
                            key={supplier + supplierVat}
                            title={supplier || supplierVat}
                            hint={supplier && supplierVat}
                            trailing={
                                <Button
                                    small
                                    variant="secondary"
                                    label={t('imports.ignored.remove')}
                                    disabled={choice.isPending}
                                    onPress={() => choice.run({ supplier, supplierVat, ignored: false })}
                                />
                            }
                        />
                    ))}
                </Sheet>
            )}
        </Card>
    );
};

export default ImportSettingsCard;
