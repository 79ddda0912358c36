export const ALERT_CHANNEL_ID = 'alerts';

const ALERT_SUBJECTS = {
    budget: 'sul budget',
    forecast: 'sulla previsione',
    margin: 'sul margine',
    deadline: 'sulla consegna',
    delay: 'di ritardo',
    safety: 'sulla sicurezza',
    cash: 'sulla cassa',
};

/** An installed app may meet a kind from a newer server. */
export const alertSubjectOf = (kind) => ALERT_SUBJECTS[kind] ?? 'sul progetto';

/** An alert as a notification, raised by the app or pushed by the server. It shows on a locked screen: no figures. */
export const noticeOf = ({ teamId, projectId, projectName }, { id, kind, severity, noticeId }) => ({
    title: projectName,
    body: `${severity === 'critical' ? 'Avviso critico' : 'Nuovo avviso'} ${alertSubjectOf(kind)}`,
    data: { teamId, projectId, alertId: id, noticeId },
});
