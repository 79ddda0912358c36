import { showInstant } from '../../../../domain/display';
import { moneySectionsOf } from '../../../../domain/report';
import { useLastExport } from '../../hooks/useExports';
import { t } from '../../locales';
import { joinDetails } from '../../utils/entryText';
import { sectionsText } from '../../utils/report/choice';
import { rangeText } from '../../utils/report/document';
import { storedPdfOf } from '../../utils/report/pdf';
import AppText from '../AppText';
import Button from '../Button';
import Column from '../Column';
import Labelled from '../form/Labelled';
import MenuRow from '../MenuRow';
import NoDataYet from '../NoDataYet';
import Pill from '../Pill';
import Row from '../Row';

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
