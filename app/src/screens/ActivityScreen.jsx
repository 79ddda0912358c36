import { useState } from 'react';
import ActivityFeed from '../components/activity/ActivityFeed';
import FilterChip from '../components/primitives/FilterChip';
import Row from '../components/primitives/Row';
import { useOpenProject } from '../hooks/useOpenProject';
import { useProjectNames } from '../hooks/useProjects';
import { t } from '../locales';

const ActivityScreen = ({ team }) => {
    const [chosenId, setChosenId] = useState();
    const projects = useProjectNames(team.id).data ?? [];
    // The chosen project may since have been deleted, or its grant taken away.
    const projectId = projects.find(({ id }) => id === chosenId)?.id;
    const filter = (
        <Row>
            <FilterChip
                label={t('activity.filter')}
                allLabel={t('activity.allProjects')}
                options={projects.map(({ id, name }) => ({ value: id, label: name }))}
                value={projectId}
                onChange={setChosenId}
            />
        </Row>
    );
    return (
        <ActivityFeed
            teamId={team.id}
            projectId={projectId}
            onOpenProject={useOpenProject()}
            subtitle={team.name}
            left={null}
            below={projects.length > 0 && filter}
        />
    );
};

export default ActivityScreen;
