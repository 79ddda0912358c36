import { Divider } from 'react-native-paper';
import { showEuro, showPercent, withSign } from '../../../domain/display';
import { mayRepeat } from '../../../domain/imports/readiness';
import { signedAmountOf } from '../../../domain/imports/rows';
import { sumOf } from '../../../domain/records';
import FieldPair from '../components/form/FieldPair';
import FormScreen from '../components/form/FormScreen';
import WithReview from '../components/imports/WithReview';
import AppText from '../components/primitives/AppText';
import Column from '../components/primitives/Column';
import Figure from '../components/primitives/Figure';
import Notice from '../components/primitives/Notice';
import Pill from '../components/primitives/Pill';
import Row from '../components/primitives/Row';
import NoDataYet from '../components/screen/NoDataYet';
import { useAccess } from '../hooks/useAccess';
import { useImportSaving } from '../hooks/useImportSaving';
import { t } from '../locales';
import { counted, importTotalsText } from '../wording/importTotals';
import { forecastToneOf } from '../wording/money';

const changeMarkOf = (cents) => {
    if (cents === 0) return { label: t('imports.save.unchanged') };
    return {
        label: withSign(cents, showEuro),
        ...(cents < 0 ? { icon: 'trending-down', tone: 'bad' } : { icon: 'trending-up', tone: 'good' }),
    };
};

const Margin = ({ label, figures, tone }) => (
    <Figure
        label={label}
        value={showEuro(figures.forecastMarginCents)}
        caption={showPercent(figures.forecastMarginPct)}
        tone={tone}
    />
);

const JobEffect = ({ job }) => (
    <Column gap="sm" role="article" aria-label={job.projectName}>
        <Divider bold />
        <Row wrap spread>
            <AppText variant="heading">{job.projectName}</AppText>
            <Pill {...changeMarkOf(job.after.forecastMarginCents - job.before.forecastMarginCents)} />
        </Row>
        <AppText variant="caption" tone="muted">
            {importTotalsText(job)}
        </AppText>
        <FieldPair minWidth={120}>
            <Margin label={t('imports.save.before')} figures={job.before} />
            <Margin label={t('imports.save.after')} figures={job.after} tone={forecastToneOf(job.after)} />
        </FieldPair>
    </Column>
);

const Outlook = ({ groups, effect }) => {
    const waitingCount = groups.unassigned.length + groups.faulty.length;
    const alikeCount = groups.ready.filter((row) => row.duplicate || mayRepeat(row)).length;
    return (
        <>
            {waitingCount > 0 && <Notice tone="warn" message={counted('save.waiting', waitingCount)} />}
            {alikeCount > 0 && <Notice tone="warn" icon="copy" message={counted('save.alike', alikeCount)} />}
            <AppText tone="muted">{t('imports.save.effect')}</AppText>
            {effect.data?.projects.map((job) => <JobEffect key={job.projectId} job={job} />) ?? (
                <NoDataYet query={effect} count={2} />
            )}
        </>
    );
};

const SaveForm = ({ review }) => {
    const { form, rows, effect, save } = useImportSaving(review);
    const { offlineReason } = useAccess(review.teamId);
    return (
        <FormScreen
            form={form}
            title={t('imports.save.title')}
            subtitle={importTotalsText({ rowCount: rows.length, actualCents: sumOf(rows, signedAmountOf) })}
            submit={{ label: counted('save.action', rows.length), onPress: save }}
            disabledReason={offlineReason}
        >
            {review.draft.sent ? (
                <Notice tone="warn" message={t('imports.save.unanswered')} />
            ) : (
                <Outlook groups={review.groups} effect={effect} />
            )}
        </FormScreen>
    );
};

const ImportSaveScreen = ({ route }) => (
    <WithReview asOpened teamId={route.params.teamId} title={t('imports.save.title')}>
        {(review) => <SaveForm review={review} />}
    </WithReview>
);

export default ImportSaveScreen;
