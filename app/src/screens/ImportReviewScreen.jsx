import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import ResumeCard from '../components/imports/ResumeCard';
import ReviewBar from '../components/imports/ReviewBar';
import ReviewItem from '../components/imports/ReviewItem';
import ReviewSummary from '../components/imports/ReviewSummary';
import RowActions from '../components/imports/RowActions';
import WithReview from '../components/imports/WithReview';
import RoundButton from '../components/primitives/RoundButton';
import Screen from '../components/screen/Screen';
import ScrollBody from '../components/screen/ScrollBody';
import { SPACE } from '../constants/layout';
import { useFeedback } from '../hooks/useFeedback';
import { useSupplierChoice } from '../hooks/useIgnoredSuppliers';
import { useScrollProps } from '../hooks/useScrollProps';
import { useSelection } from '../hooks/useSelection';
import { useToastArea } from '../hooks/useToastFloor';
import { withoutSupplierOf } from '../imports/draft';
import { GROUPS, itemsOfGroup } from '../imports/groups';
import { t } from '../locales';
import { importNameOf } from '../wording/importRows';

const Gap = () => <View style={styles.gap} />;

const DiscardButton = ({ review: { teamId, change } }) => {
    const navigation = useNavigation();
    const { confirm } = useFeedback();
    const discard = async () => {
        if (!(await confirm({ ...t('imports.discard'), icon: 'trash-2', danger: true }))) return;
        change(() => null);
        navigation.popTo('Import', { teamId }, { merge: true });
    };
    return <RoundButton glass icon="trash-2" label={t('imports.discard.confirmLabel')} onPress={discard} />;
};

const Rows = ({ review }) => {
    const { teamId, groups, projectsById, change } = review;
    const selection = useSelection();
    const scrollProps = useScrollProps({});
    const toastArea = useToastArea();
    const [wanted, setWanted] = useState(null);
    // `{ step, row }`. Without a row, it is about the selected ones.
    const [sheet, setSheet] = useState(null);
    const ignoring = useSupplierChoice(teamId, (_, row) => change((draft) => draft && withoutSupplierOf(draft, row)));

    const group = [wanted, ...GROUPS].find((name) => groups[name]?.length > 0);
    const selected = groups[group].filter(({ key }) => selection.keys.has(key));
    const actedOn = sheet?.row ? [sheet.row] : selected;
    const finish = () => {
        setSheet(null);
        selection.mark(actedOn, false);
    };
    const show = (name) => {
        setWanted(name);
        selection.clear();
    };
    const ignoreSupplier = (row) => {
        finish();
        ignoring.run({ ...row, ignored: true });
    };
    const open = (row) => setSheet({ step: 'menu', row });

    return (
        <>
            <View style={styles.fill} {...toastArea}>
                <FlatList
                    key={group}
                    data={itemsOfGroup(group, review)}
                    renderItem={({ item }) => (
                        <ReviewItem item={item} projectsById={projectsById} selection={selection} onOpen={open} />
                    )}
                    ItemSeparatorComponent={Gap}
                    ListHeaderComponent={<ReviewSummary groups={groups} group={group} onGroup={show} />}
                    ListHeaderComponentStyle={styles.header}
                    windowSize={7}
                    {...scrollProps}
                />
            </View>
            <ReviewBar
                review={review}
                shown={groups[group]}
                selected={selected}
                selection={selection}
                onStep={(step) => setSheet({ step })}
            />
            {sheet && actedOn.length > 0 && (
                <RowActions
                    review={review}
                    rows={actedOn}
                    step={sheet.step}
                    onStep={(step) => setSheet({ ...sheet, step })}
                    onIgnoreSupplier={ignoreSupplier}
                    onDone={finish}
                    onClose={() => setSheet(null)}
                />
            )}
        </>
    );
};

// Until a save has its answer the rows stay as they were sent.
const Review = ({ review }) => (
    <Screen
        title={t('imports.review.title')}
        subtitle={importNameOf(review.draft.names)}
        right={<DiscardButton review={review} />}
    >
        {review.draft.sent ? (
            <ScrollBody>
                <ResumeCard teamId={review.teamId} draft={review.draft} />
            </ScrollBody>
        ) : (
            <Rows review={review} />
        )}
    </Screen>
);

const ImportReviewScreen = ({ route }) => (
    <WithReview teamId={route.params.teamId} title={t('imports.review.title')}>
        {(review) => <Review review={review} />}
    </WithReview>
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
    gap: { height: SPACE.sm },
    header: { marginBottom: SPACE.sm },
});

export default ImportReviewScreen;
