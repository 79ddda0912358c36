import { showEuro, showInstant } from '../../../../domain/display';
import { useAccess } from '../../hooks/useAccess';
import { useImportUndoing } from '../../hooks/usePastImports';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { counted } from '../../wording/importTotals';
import SummaryLine from '../entries/SummaryLine';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';

const PastImport = ({ teamId, past }) => {
    const { id, name, createdAt, undoneAt, authorName, rowCount, actualCents, projects } = past;
    const { canChange, paid, offlineReason } = useAccess(teamId);
    const undoing = useImportUndoing(teamId);
    return (
        <Card role="article">
            <SummaryLine
                icon="upload"
                title={name || t('imports.past.unnamed')}
                detail={joinDetails([counted('rows', rowCount), showInstant(createdAt), authorName])}
                figure={showEuro(actualCents)}
                marks={[undoneAt && { label: t('imports.past.undone'), icon: 'rotate-ccw', tone: 'warn' }]}
            >
                <AppText variant="caption" numberOfLines={2}>
                    {projects.map(({ projectName }) => projectName).join(', ')}
                </AppText>
            </SummaryLine>
            {!undoneAt && canChange(past) && (
                <Button
                    small
                    variant="secondary"
                    icon="rotate-ccw"
                    label={t('imports.undo.action')}
                    busy={undoing.isPending}
                    disabled={Boolean(offlineReason)}
                    onPress={paid('cost.import', () => undoing.run(id))}
                />
            )}
        </Card>
    );
};

export default PastImport;
