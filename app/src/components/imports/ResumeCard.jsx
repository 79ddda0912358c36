import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { t } from '../../locales';
import { joinDetails } from '../../utils/details';
import { importNameOf } from '../../wording/importRows';
import { counted } from '../../wording/importTotals';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Notice from '../primitives/Notice';

const ResumeCard = ({ teamId, draft: { names, rows, sent } }) => {
    const navigation = useNavigation();
    const { paid } = useAccess(teamId);
    const resume = () => navigation.navigate(sent ? 'ImportSave' : 'ImportReview', { teamId });
    return (
        <Card selected title={t('imports.resume.title')} gap="sm">
            <AppText tone="muted">{joinDetails([counted('rows', rows.length), importNameOf(names)])}</AppText>
            {sent && <Notice tone="warn" message={t('imports.save.unanswered')} />}
            <Button label={t('imports.resume.action')} onPress={paid('cost.import', resume)} />
        </Card>
    );
};

export default ResumeCard;
