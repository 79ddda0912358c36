import { memo } from 'react';
import { showEuro, showPercent } from '../../../../domain/display';
import { useOpenProject } from '../../hooks/useOpenProject';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { forecastToneOf, signedText } from '../../wording/money';
import HealthPill from '../dashboard/HealthPill';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import FactRow from '../primitives/FactRow';
import Figure from '../primitives/Figure';
import ProgressLine from '../primitives/ProgressLine';
import Row from '../primitives/Row';

const SUMMED_FIGURES = ['revenueCents', 'forecastMarginCents', 'balanceCents'];

const signToneOf = (value) => (value < 0 ? 'bad' : 'primary');

/** `figure` names the figure of the summary that the user has tapped, of which the card then gives its share. */
const ProjectListItem = ({ project, figure, selected }) => {
    const { name, client, status, timePct, marginPct, forecastMarginPct, gapCents, alertCount } = project;
    const openProject = useOpenProject();
    const share = (key, pct) =>
        pct !== undefined && <Figure label={t(key)} value={showPercent(pct)} tone={signToneOf(pct)} />;

    return (
        <Card
            gap="sm"
            selected={selected}
            aria-current={selected}
            onPress={() => openProject({ teamId: project.teamId, projectId: project.id })}
        >
            <Column>
                <AppText variant="heading">{name}</AppText>
                <Row>
                    <AppText variant="caption" tone="muted" numberOfLines={2} fill>
                        {joinDetails([
                            status === 'completed' && t('statuses.completed'),
                            client || t(`projectCategories.${project.category}`),
                        ])}
                    </AppText>
                    <HealthPill health={status === 'archived' ? status : project.health} />
                </Row>
            </Column>
            {SUMMED_FIGURES.includes(figure) && figure in project && (
                <FactRow
                    label={t(`summary.shares.${figure}`)}
                    value={showEuro(project[figure])}
                    tone={signToneOf(project[figure])}
                />
            )}
            {gapCents !== undefined && (
                <AppText variant="strong" tone={forecastToneOf(project)}>
                    {signedText('economic.againstTarget', gapCents)}
                </AppText>
            )}
            <ProgressLine aria-hidden progress={timePct / 100} height={5} />
            <Row wrap>
                {share('kpi.names.time', timePct)}
                {share('projects.margin', marginPct)}
                {share('projects.forecast', forecastMarginPct)}
                <Figure label={t('tabs.Alerts')} value={String(alertCount)} tone={alertCount > 0 ? 'bad' : 'primary'} />
            </Row>
        </Card>
    );
};

export default memo(ProjectListItem);
