import { useNavigation } from '@react-navigation/native';
import { KPI_OF_ALERT_KIND } from '../../../../domain/alerts/health';
import { showInstant } from '../../../../domain/display';
import { HEALTH_LOOK, SEVERITY_LOOK } from '../../constants/appearance';
import { categoryNameOf } from '../../entryKinds/cost';
import { useAccess } from '../../hooks/useAccess';
import { useAcknowledgement } from '../../hooks/useAlerts';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import IconBadge from '../primitives/IconBadge';
import Pill from '../primitives/Pill';
import Row from '../primitives/Row';
import Touchable from '../primitives/Touchable';

const detailRouteOf = ({ kind, projectId }) => {
    const kpi = KPI_OF_ALERT_KIND[kind];
    if (!kpi) return ['Dashboard', { projectId }];
    return kpi === 'economic' ? ['Economic', { projectId }] : ['Kpi', { projectId, kpi }];
};

const lookOf = ({ status, severity, resolution }) => {
    if (status !== 'resolved') return SEVERITY_LOOK[severity] ?? SEVERITY_LOOK.warning;
    return HEALTH_LOOK[resolution === 'cleared' ? 'on_track' : 'archived'];
};

/** Tapping opens the KPI behind the alert; in a list of several projects, `onOpenProject` replaces that. */
const AlertCard = ({ alert, onOpenProject }) => {
    const { teamId, projectId, category, status } = alert;
    const navigation = useNavigation();
    const { can, offlineReason } = useAccess(teamId);
    const acknowledge = useAcknowledgement(alert);
    const isResolved = status === 'resolved';
    const look = lookOf(alert);
    const showsCategory = Boolean(category) && !isResolved;
    const canAcknowledge = status === 'open' && can('alert.acknowledge');

    return (
        <Card gap="sm" role="article" aria-label={t(`alert.kinds.${alert.kind}`)}>
            <Touchable onPress={onOpenProject ?? (() => navigation.navigate(...detailRouteOf(alert)))}>
                <Row top gap="md">
                    <IconBadge name={look.icon} tone={look.tone} />
                    <Column fill gap="xs">
                        <Row wrap spread>
                            <AppText variant="strong">{t(`alert.kinds.${alert.kind}`)}</AppText>
                            <Pill
                                label={t(
                                    isResolved
                                        ? `alert.resolutions.${alert.resolution}`
                                        : `alert.severities.${alert.severity}`,
                                )}
                                tone={look.tone}
                            />
                        </Row>
                        {onOpenProject && (
                            <AppText variant="label" tone="primary">
                                {alert.projectName}
                            </AppText>
                        )}
                        <AppText>{alert.message}</AppText>
                        <AppText variant="caption" tone="muted">
                            {joinDetails([
                                t('alert.since', { time: showInstant(alert.since) }),
                                isResolved && t('alert.resolvedAt', { time: showInstant(alert.resolvedAt) }),
                                alert.acknowledgedByName && t('alert.seenBy', { name: alert.acknowledgedByName }),
                            ])}
                        </AppText>
                    </Column>
                </Row>
            </Touchable>
            {(showsCategory || canAcknowledge) && (
                <Row wrap>
                    {showsCategory && (
                        <Button
                            small
                            grow
                            variant="secondary"
                            label={t('alert.seeCategory', { category: categoryNameOf(category) })}
                            onPress={() => navigation.navigate('Costs', { projectId, category })}
                        />
                    )}
                    {canAcknowledge && (
                        <Button
                            small
                            grow
                            variant="secondary"
                            icon="check"
                            label={t('alert.acknowledge')}
                            busy={acknowledge.isPending}
                            disabled={Boolean(offlineReason)}
                            onPress={acknowledge.run}
                        />
                    )}
                </Row>
            )}
        </Card>
    );
};

export default AlertCard;
