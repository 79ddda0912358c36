import { isOrder } from '../../../../domain/costLines';
import { purchaseIdOf } from '../../../../domain/purchases';
import { useEntryLinks } from '../../hooks/useEntries';
import { t } from '../../locales';
import MenuRow from '../primitives/MenuRow';

/** The way from an invoice or a credit note to its whole purchase. */
const PurchaseRow = ({ project, entry, lines, disabledReason }) => {
    const { openPurchase } = useEntryLinks(project);
    if (isOrder(entry) || (lines.length === 1 && !entry.parentId)) return null;
    return (
        <MenuRow
            icon="link"
            title={t('purchase.see')}
            disabledReason={disabledReason}
            onPress={() => openPurchase(purchaseIdOf(entry))}
        />
    );
};

export default PurchaseRow;
