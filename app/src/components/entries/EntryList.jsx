import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { isOrder } from '../../../../domain/costLines';
import { clockOf } from '../../../../domain/history';
import { SPACE } from '../../constants/layout';
import { useEntryLinks } from '../../hooks/useEntries';
import { t } from '../../locales';
import AddButton from '../primitives/AddButton';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Touchable from '../primitives/Touchable';
import PagedList from '../screen/PagedList';
import EntryLine from './EntryLine';

const EntryCard = memo(function EntryCard({ entry, today, canInvoice, follow }) {
    return (
        <Card gap="sm" role="article" style={styles.card}>
            <Touchable onPress={() => follow('open', entry)}>
                <EntryLine entry={entry} today={today} />
            </Touchable>
            {canInvoice && (
                <Button
                    small
                    variant="secondary"
                    icon="check-square"
                    label={t('purchase.bill')}
                    onPress={() => follow('addUnder', entry)}
                />
            )}
        </Card>
    );
});

/** A list of entries with its floating button, which starts a new entry from `preset`. */
const EntryList = ({ dashboard: { project, today }, preset, ...listProps }) => {
    const links = useEntryLinks(project);
    // One handler for the life of the list, so that a new page or a keystroke redraws no row.
    const latestLinks = useRef(links);
    useEffect(() => {
        latestLinks.current = links;
    });
    const follow = useCallback((link, entry) => latestLinks.current[link](entry), []);

    return (
        <>
            <PagedList
                hasAddButton={Boolean(links.add)}
                renderRow={(entry) => (
                    <EntryCard
                        entry={entry}
                        today={clockOf(project, today)}
                        canInvoice={isOrder(entry) && !entry.closed && Boolean(links.addUnder)}
                        follow={follow}
                    />
                )}
                {...listProps}
            />
            {links.add && <AddButton label={t('entryForm.add')} onPress={() => links.add(preset)} />}
        </>
    );
};

const styles = StyleSheet.create({ card: { padding: SPACE.md } });

export default EntryList;
