import { useNavigation } from '@react-navigation/native';
import { t } from '../../locales';
import Button from '../Button';
import Row from '../Row';

const FirmActions = ({ teamId, exportOnly }) => {
    const navigation = useNavigation();
    return (
        <Row wrap>
            <Button
                small
                grow
                variant={exportOnly ? 'secondary' : 'plain'}
                label={t('spreadsheet.title')}
                onPress={() => navigation.navigate('Spreadsheet', { teamId })}
            />
        </Row>
    );
};

export default FirmActions;
