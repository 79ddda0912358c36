import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SIZE, SPACE } from '../../constants/layout';
import { useAccess } from '../../hooks/useAccess';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import { counted } from '../../wording/importTotals';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Column from '../primitives/Column';
import Notice from '../primitives/Notice';
import RoundButton from '../primitives/RoundButton';
import Row from '../primitives/Row';

const SelectionActions = ({ selected, shown, selection, onStep }) => (
    <Column>
        <Row gap="xs">
            <AppText variant="strong" fill>
                {counted('selected', selected.length)}
            </AppText>
            {selected.length < shown.length && (
                <Button
                    small
                    variant="plain"
                    label={t('imports.selectAll')}
                    onPress={() => selection.mark(shown, true)}
                />
            )}
            <RoundButton icon="x" label={t('imports.selectNone')} onPress={selection.clear} />
        </Row>
        <Row wrap>
            <Button small grow label={t('imports.actions.project')} onPress={() => onStep('project')} />
            <Button small grow variant="secondary" label={t('entryForm.category')} onPress={() => onStep('category')} />
            <Button small grow variant="secondary" label={t('imports.actions.more')} onPress={() => onStep('menu')} />
        </Row>
    </Column>
);

const NextStep = ({ review: { teamId, groups, isCurrent } }) => {
    const navigation = useNavigation();
    const { offlineReason } = useAccess(teamId);
    return (
        <Column gap="sm">
            {offlineReason && <Notice tone="warn" message={offlineReason} />}
            <Button
                label={counted('review.next', groups.ready.length)}
                busy={!isCurrent && !offlineReason}
                disabled={groups.ready.length === 0 || Boolean(offlineReason)}
                onPress={() => navigation.navigate('ImportSave', { teamId })}
            />
        </Column>
    );
};

/** Pinned under the review: what to do with the `selected` rows or, with none, the way on. */
const ReviewBar = ({ review, ...selectionProps }) => {
    const styles = useStyles();
    return (
        <View style={[styles.bar, { paddingBottom: useBottomClearance() }]}>
            <View style={styles.readable}>
                {selectionProps.selected.length > 0 ? (
                    <SelectionActions {...selectionProps} />
                ) : (
                    <NextStep review={review} />
                )}
            </View>
        </View>
    );
};

const useStyles = themedStyles((colors) => ({
    bar: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
    readable: { width: '100%', maxWidth: SIZE.formWidth, alignSelf: 'center', paddingHorizontal: SPACE.lg },
}));

export default ReviewBar;
