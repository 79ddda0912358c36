import WithDashboard from '../components/dashboard/WithDashboard';
import ImportSettingsCard from '../components/imports/ImportSettingsCard';
import PastImport from '../components/imports/PastImport';
import Reading from '../components/imports/Reading';
import ResumeCard from '../components/imports/ResumeCard';
import SourcesCard from '../components/imports/SourcesCard';
import AppText from '../components/primitives/AppText';
import PagedList from '../components/screen/PagedList';
import PendingScreen from '../components/screen/PendingScreen';
import Screen from '../components/screen/Screen';
import { useAccess } from '../hooks/useAccess';
import { useImportReading } from '../hooks/useImportReading';
import { useImportDraft } from '../hooks/useImportReview';
import { usePastImports } from '../hooks/usePastImports';
import { useTeams } from '../hooks/useTeams';
import { t } from '../locales';

const Imports = ({ route: { params }, navigation, subtitle }) => {
    const { teamId } = params;
    const [draft] = useImportDraft(teamId);
    const list = usePastImports(teamId);
    const { read, reading, failures } = useImportReading(params, () => navigation.navigate('ImportReview', { teamId }));
    if (reading) return <Reading {...reading} />;

    const header = (
        <>
            {draft && <ResumeCard teamId={teamId} draft={draft} />}
            {!draft?.sent && (
                <SourcesCard params={params} isAdding={Boolean(draft)} failures={failures} onFiles={read} />
            )}
            <ImportSettingsCard teamId={teamId} />
            {list.items.length > 0 && (
                <AppText variant="heading" role="heading" aria-level={2}>
                    {t('imports.past.title')}
                </AppText>
            )}
        </>
    );
    return (
        <Screen title={t('imports.title')} subtitle={subtitle} dataAt={list.query.dataUpdatedAt}>
            <PagedList
                list={list}
                header={header}
                renderRow={(past) => <PastImport teamId={teamId} past={past} />}
                empty={
                    <AppText variant="caption" tone="muted" centered>
                        {t('imports.past.none')}
                    </AppText>
                }
            />
        </Screen>
    );
};

const ImportScreen = (props) => {
    const { teamId, projectId } = props.route.params;
    const teams = useTeams();
    const { team, can } = useAccess(teamId);
    const title = t('imports.title');
    if (!can('cost.import')) return <PendingScreen query={teams} isGone={Boolean(teams.data)} title={title} />;
    if (!projectId) return <Imports {...props} subtitle={team.name} />;
    return (
        <WithDashboard projectId={projectId} title={title}>
            {({ data }) => <Imports {...props} subtitle={data.project.name} />}
        </WithDashboard>
    );
};

export default ImportScreen;
