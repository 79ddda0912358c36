import { StyleSheet } from 'react-native';
import { showDate } from '../../../../domain/display';
import { mayRepeat } from '../../../../domain/imports/readiness';
import { isLeftOut } from '../../../../domain/imports/review';
import { SPACE } from '../../constants/layout';
import { feelSelection } from '../../device/haptics';
import { entrySummaryOf } from '../../entryKinds';
import { costOfRow } from '../../imports/draft';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { linkTextOf } from '../../wording/entryFields';
import { marksOfRow, matchTextOf, placeTextOf, skippedTextOf } from '../../wording/importRows';
import { counted } from '../../wording/importTotals';
import SummaryLine from '../entries/SummaryLine';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import RoundButton from '../primitives/RoundButton';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';

const Tick = ({ label, rows, selection }) => {
    const isChecked = rows.every(({ key }) => selection.keys.has(key));
    const flip = () => {
        feelSelection();
        selection.mark(rows, !isChecked);
    };
    return (
        <RoundButton
            role="checkbox"
            aria-checked={isChecked}
            label={t('imports.select', { label })}
            icon={isChecked ? 'check-square' : 'square'}
            tone={isChecked ? 'primary' : 'muted'}
            onPress={flip}
        />
    );
};

const SectionTitle = ({ title, rows, selection }) => (
    <Row gap="xs" style={styles.title}>
        <Tick label={t('imports.rowsOf', { title })} rows={rows} selection={selection} />
        <AppText variant="strong" role="heading" aria-level={3} numberOfLines={2} fill>
            {title}
        </AppText>
        <AppText variant="caption" tone="muted">
            {counted('rows', rows.length)}
        </AppText>
    </Row>
);

const Remark = ({ tone, children }) => (
    <AppText variant="captionStrong" tone={tone}>
        {children}
    </AppText>
);

const ReviewRow = ({ row, projectsById, selection, onOpen }) => {
    const { title, detail, figure } = entrySummaryOf(row);
    const cost = costOfRow(row);
    return (
        <Card role="article" style={styles.card}>
            <Tick label={title} rows={[row]} selection={selection} />
            <Touchable style={styles.summary} onPress={() => onOpen(row)}>
                <SummaryLine
                    title={title}
                    figure={figure}
                    detail={joinDetails([row.date && showDate(row.date), detail])}
                    marks={marksOfRow(row)}
                >
                    {cost.parentId && <Remark tone="primary">{linkTextOf(cost, row.parent)}</Remark>}
                    {row.problem && !isLeftOut(row) && (
                        <Remark tone="bad">{`${placeTextOf(row)}: ${row.problem}`}</Remark>
                    )}
                    {(row.duplicate || mayRepeat(row)) && (
                        <AppText variant="caption">{matchTextOf(row, projectsById)}</AppText>
                    )}
                </SummaryLine>
            </Touchable>
        </Card>
    );
};

const SkippedItem = ({ skipped }) => (
    <Card role="article" gap="xs">
        <AppText variant="label">{placeTextOf(skipped)}</AppText>
        {skippedTextOf(skipped) !== '' && (
            <AppText variant="caption" tone="muted">
                {skippedTextOf(skipped)}
            </AppText>
        )}
        <Remark tone={skipped.unreadable ? 'bad' : 'text'}>{skipped.reason}</Remark>
    </Card>
);

/** One of the items of `itemsOfGroup`. */
const ReviewItem = ({ item: { title, rows, row, skipped }, selection, ...rowProps }) => {
    if (skipped) return <SkippedItem skipped={skipped} />;
    if (row) return <ReviewRow row={row} selection={selection} {...rowProps} />;
    return <SectionTitle title={title} rows={rows} selection={selection} />;
};

const styles = StyleSheet.create({
    title: { paddingLeft: SPACE.xs + 1, paddingRight: SPACE.lg },
    card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs, padding: SPACE.xs },
    summary: { flex: 1, paddingVertical: SPACE.md, paddingRight: SPACE.md },
});

export default ReviewItem;
