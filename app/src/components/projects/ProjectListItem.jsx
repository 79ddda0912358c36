import ProgressBar from 'react-native-progress/Bar';
import { showPercent } from '../../../../domain/display';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../locales';
import { joinDetails } from '../../utils/entryText';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Figure from '../Figure';
import HealthPill from '../HealthPill';
import Pill from '../Pill';
import Row from '../Row';

const marginToneOf = (pct) => (pct < 0 ? 'bad' : 'primary');

const ProjectListItem = ({ project, selected, onPress }) => {
    const { name, client, status, timePct, marginPct, forecastMarginPct, alertCount } = project;
    const colors = useColors();
    return (
        <Card selected={selected} aria-current={selected} onPress={onPress}>
            <Row top>
                <Column fill>
                    <AppText variant="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="caption" tone="muted" numberOfLines={2}>
                        {joinDetails([
                            status === 'completed' && t('statuses.completed'),
                            client || t(`projectCategories.${project.category}`),
                        ])}
                    </AppText>
                </Column>
                {status === 'archived' ? (
                    <Pill icon="archive" label={t('statuses.archived')} />
                ) : (
                    <HealthPill health={project.health} />
                )}
            </Row>
            <ProgressBar
                aria-hidden
                animated={false}
                progress={timePct / 100}
                width={null}
                height={5}
                borderWidth={0}
                color={colors.primaryFill}
                unfilledColor={colors.border}
            />
            <Row wrap>
                <Figure label={t('kpi.names.time')} value={showPercent(timePct)} tone="primary" />
                <Figure label={t('projects.margin')} value={showPercent(marginPct)} tone={marginToneOf(marginPct)} />
                <Figure
                    label={t('projects.forecast')}
                    value={showPercent(forecastMarginPct)}
                    tone={marginToneOf(forecastMarginPct)}
                />
                <Figure label={t('tabs.Alerts')} value={String(alertCount)} tone={alertCount > 0 ? 'bad' : 'primary'} />
            </Row>
        </Card>
    );
};

export default ProjectListItem;
