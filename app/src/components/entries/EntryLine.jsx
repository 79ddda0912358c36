import { StyleSheet } from 'react-native';
import { isUnforeseen, lineOf, varianceOf } from '../../../../domain/costLines';
import { showDate } from '../../../../domain/display';
import { isUpcoming } from '../../../../domain/entries';
import { t } from '../../locales';
import { varianceText } from '../../utils/economicText';
import { entrySummaryOf, joinDetails } from '../../utils/entryText';
import AppText from '../AppText';
import Column from '../Column';
import IconBadge from '../IconBadge';
import Pill from '../Pill';
import Row from '../Row';

const costMarkOf = (cost) => {
    const line = lineOf(cost);
    if (line !== 'billed') return { label: t(`costMarks.${line}`), tone: line === 'credit' ? 'good' : 'primary' };
    if (isUnforeseen(cost)) return { label: t('costMarks.unforeseen'), tone: 'bad' };
    const variance = varianceOf(cost);
    return variance !== 0 && { label: varianceText(variance), tone: variance > 0 ? 'bad' : 'good' };
};

const markOf = (entry, today) => {
    if (entry.kind === 'cost') return costMarkOf(entry);
    return isUpcoming(entry, today) && { label: t('entries.upcoming'), icon: 'clock', tone: 'primary' };
};

/** What an entry is, how much, when and by whom. `mark` replaces the entry's own pill. */
const EntryLine = ({ entry, today, isWhole, mark = markOf(entry, today) }) => {
    const { icon, tone, title, detail, figure } = entrySummaryOf(entry);
    return (
        <Row top gap="md">
            <IconBadge name={icon} tone={tone} size={36} />
            <Column fill gap="xs">
                <Column>
                    <Row wrap top>
                        <AppText variant="label" numberOfLines={isWhole ? undefined : 3} style={styles.title}>
                            {title}
                        </AppText>
                        <AppText variant="strong">{figure}</AppText>
                    </Row>
                    <AppText variant="caption" tone="muted">
                        {joinDetails([showDate(entry.date), detail, entry.authorName])}
                    </AppText>
                </Column>
                {entry.notes ? <AppText numberOfLines={isWhole ? undefined : 2}>{entry.notes}</AppText> : null}
                {mark && (
                    <Row>
                        <Pill {...mark} />
                    </Row>
                )}
            </Column>
        </Row>
    );
};

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: 120 } });

export default EntryLine;
