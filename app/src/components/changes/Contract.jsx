import { Divider } from 'react-native-paper';
import { originalContractOf, signOf } from '../../../../domain/changeOrders';
import { showDate, showEuro, showInstant, withSign } from '../../../../domain/display';
import { PLAN_AMOUNTS } from '../../../../domain/vocabulary';
import { useAccess } from '../../hooks/useAccess';
import { useChangeOrderActions, useChangeOrders } from '../../hooks/useChangeOrders';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { changeRemarksText, planAmountLines } from '../../wording/money';
import FigureGrid from '../economic/FigureGrid';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import Fold from '../primitives/Fold';
import RoundButton from '../primitives/RoundButton';
import Row from '../primitives/Row';
import NoDataYet from '../screen/NoDataYet';

const Amounts = ({ title, contract, show = showEuro }) => (
    <Column gap="xs">
        <AppText variant="strong">{title}</AppText>
        <FigureGrid
            figures={PLAN_AMOUNTS.map((name) => ({ label: t(`contract.${name}`), value: show(contract[name]) }))}
        />
    </Column>
);

const Caption = ({ parts }) => (
    <AppText variant="caption" tone="muted">
        {joinDetails(parts)}
    </AppText>
);

// Edits made in the Project Form are corrections of the original contract, and stay on record.
const Corrections = ({ edits }) => (
    <Fold icon="edit-2" title={t('economic.changes')}>
        {edits.map(({ id, details, actorName, at }) => (
            <Column key={id}>
                {planAmountLines(details).map((line) => (
                    <AppText key={line} variant="label">
                        {line}
                    </AppText>
                ))}
                <Caption parts={[actorName, showInstant(at)]} />
            </Column>
        ))}
    </Fold>
);

/** The original contract, each change order and the present total. `edits` ends with the project's creation. */
const Contract = ({ project, edits }) => {
    const query = useChangeOrders(project.id);
    const { offlineReason } = useAccess(project.teamId);
    const { add, askToDelete } = useChangeOrderActions(project);
    if (!query.data) return <NoDataYet query={query} count={1} />;
    const changes = query.data;
    return (
        <Card title={t('contract.title')} role="region" aria-label={t('contract.title')}>
            <Amounts title={t('contract.original')} contract={originalContractOf(project, changes)} />
            {changes.map((change) => (
                <Row key={change.id} top>
                    <Column fill>
                        <Amounts
                            title={change.description}
                            contract={change}
                            show={(cents) => withSign(cents * signOf(change), showEuro)}
                        />
                        <Caption parts={[showDate(change.date), changeRemarksText(change), change.authorName]} />
                    </Column>
                    {askToDelete && (
                        <RoundButton
                            icon="trash-2"
                            label={t('contract.delete', { description: change.description })}
                            disabled={Boolean(offlineReason)}
                            onPress={() => askToDelete(change)}
                        />
                    )}
                </Row>
            ))}
            {changes.length > 0 && (
                <>
                    <Divider bold />
                    <Amounts title={t('contract.present')} contract={project} />
                </>
            )}
            {add && (
                <Button
                    small
                    variant="secondary"
                    icon="file-plus"
                    label={t('contract.add')}
                    disabled={Boolean(offlineReason)}
                    onPress={add}
                />
            )}
            {edits.length > 1 && <Corrections edits={edits} />}
        </Card>
    );
};

export default Contract;
