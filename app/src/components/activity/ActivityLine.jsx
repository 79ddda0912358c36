import { showInstant } from '../../../../domain/display';
import { joinDetails } from '../../utils/details';
import { activityTextOf } from '../../wording/activity';
import AppText from '../primitives/AppText';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import IconBadge from '../primitives/IconBadge';
import Row from '../primitives/Row';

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
