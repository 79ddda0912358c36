import { showInstant } from '../../../../domain/display';
import { moneySectionsOf } from '../../../../domain/report';
import { sectionsText } from '../../forms/exportForm';
import { useLastExport } from '../../hooks/useExports';
import { t } from '../../locales';
import { rangeText } from '../../report/document';
import { storedPdfOf } from '../../report/pdf';
import { joinDetails } from '../../utils/details';
import Labelled from '../form/Labelled';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Column from '../primitives/Column';
import MenuRow from '../primitives/MenuRow';
import Pill from '../primitives/Pill';
import Row from '../primitives/Row';
import NoDataYet from '../screen/NoDataYet';

const LastExport = ({ project, disabled }) => {
    const { query, sharing } = useLastExport(project);
    const last = query.data;

    return (
        <Labelled label={t('export.last')} hint={last === null && t('export.none')}>
            {last === undefined && <NoDataYet query={query} count={1} />}
            {last && (
                <Column gap="sm">
                    <MenuRow
                        icon="file-text"
                        title={rangeText(last.periodFrom, last.periodTo)}
                        hint={joinDetails([
                            last.audience && t(`export.audiences.${last.audience}`),
                            showInstant(last.createdAt),
                        ])}
                    />
                    <AppText>{sectionsText(last.sections)}</AppText>
                    {moneySectionsOf(last.sections).length > 0 && (
                        <Row>
                            <Pill icon="lock" tone="warn" label={t('export.showsMoney')} />
                        </Row>
                    )}
                    <Button
                        small
                        variant="secondary"
                        icon="share"
                        label={t('export.shareAgain')}
                        busy={sharing.isPending}
                        disabled={disabled}
                        onPress={() => sharing.run(last)}
                    />
                    {!storedPdfOf(last.id) && (
                        <AppText variant="caption" tone="muted">
                            {t('export.rebuilt')}
                        </AppText>
                    )}
                </Column>
            )}
        </Labelled>
    );
};

export default LastExport;
