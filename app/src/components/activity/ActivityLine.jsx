import { showInstant } from '../../../../domain/display';
import { activityTextOf } from '../../utils/activityText';
import { joinDetails } from '../../utils/entryText';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import IconBadge from '../IconBadge';
import Row from '../Row';

const ActivityLine = ({ activity, namesProject, onPress }) => {
    const { icon, tone, sentence, facts } = activityTextOf(activity);
    return (
        <Card onPress={onPress}>
            <Row top gap="md">
                <IconBadge name={icon} tone={tone} />
                <Column fill>
                    <AppText variant="strong">{sentence}</AppText>
                    {facts.map((fact) => (
                        <AppText key={fact}>{fact}</AppText>
                    ))}
                    <AppText variant="caption" tone="muted">
                        {joinDetails([namesProject && activity.projectName, showInstant(activity.at)])}
                    </AppText>
                </Column>
            </Row>
        </Card>
    );
};

export default ActivityLine;
