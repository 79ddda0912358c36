import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ActivityFeed from '../components/activity/ActivityFeed';
import FilterChip from '../components/FilterChip';
import Row from '../components/Row';
import { useProjectNames } from '../hooks/useMembers';
import { useOpenProject } from '../hooks/useOpenProject';
import { t } from '../locales';

const ActivityScreen = ({ team }) => {
    const [chosenId, setChosenId] = useState();
    const projects = useProjectNames(team.id).data ?? [];
    // The chosen project may since have been deleted, or its grant taken away.
    const projectId = projects.find(({ id }) => id === chosenId)?.id;
    const filter = (
        <Row style={styles.filter}>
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

const styles = StyleSheet.create({ filter: { justifyContent: 'center' } });

export default ActivityScreen;
