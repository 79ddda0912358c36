import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Notice from '../primitives/Notice';
import ProgressLine from '../primitives/ProgressLine';
import RoundButton from '../primitives/RoundButton';
import Screen from '../screen/Screen';
import ScrollBody from '../screen/ScrollBody';
import { ColumnsQuestion, SheetQuestion, VatRateQuestion } from './TableQuestions';
import VatNumberForm from './VatNumberForm';

// The rest of a file's part of the bar is the server's reading of it.
const UPLOAD_SHARE = 0.7;

const VatNumberQuestion = ({ question: { likelyFirm, answer }, ...formProps }) => (
    <VatNumberForm
        initial={likelyFirm.vatNumber}
        hint={t('imports.vatNumber.proposed', likelyFirm)}
        secondary={{ label: t('imports.vatNumber.later'), onPress: () => answer(null) }}
        asksBeforeLeaving={false}
        onSaved={answer}
        {...formProps}
    />
);

const QUESTIONS = {
    sheet: SheetQuestion,
    columns: ColumnsQuestion,
    vatRate: VatRateQuestion,
    vatNumber: VatNumberQuestion,
};

/** Takes a screen's place while its files are read. */
const Reading = ({ teamId, name, place, count, sentShare, question, cancel }) => {
    const left = <RoundButton glass icon="x" label={t('imports.reading.cancel')} onPress={cancel} />;
    const Question = QUESTIONS[question?.kind];
    if (Question) return <Question teamId={teamId} question={question} left={left} />;
    const progress = (place + UPLOAD_SHARE * sentShare) / count;
    const title = t('imports.reading.title', { count, number: place + 1 });
    return (
        <Screen title={t('imports.title')} left={left}>
            <ScrollBody>
                <Card title={title}>
                    <AppText tone="muted" numberOfLines={1}>
                        {name}
                    </AppText>
                    <ProgressLine
                        role="progressbar"
                        aria-label={title}
                        aria-valuenow={Math.round(100 * progress)}
                        progress={progress}
                        height={8}
                    />
                    {question && (
                        <>
                            <Notice role="alert" tone="bad" message={question.error.message} />
                            <Button label={t('common.retry')} icon="refresh-cw" onPress={question.answer} />
                        </>
                    )}
                    <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
                </Card>
            </ScrollBody>
        </Screen>
    );
};

export default Reading;
