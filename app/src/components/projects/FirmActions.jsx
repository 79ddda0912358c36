import { useNavigation } from '@react-navigation/native';
import { useAccess } from '../../hooks/useAccess';
import { t } from '../../locales';
import Button from '../primitives/Button';
import Row from '../primitives/Row';

const FirmActions = ({ teamId, exportOnly }) => {
    const navigation = useNavigation();
    const { can, paid } = useAccess(teamId);
    const look = { small: true, grow: true, variant: exportOnly ? 'secondary' : 'plain' };
    return (
        <Row wrap gap="xs">
            {!exportOnly && can('cost.import') && (
                <Button
                    {...look}
                    label={t('imports.title')}
                    onPress={paid('cost.import', () => navigation.navigate('Import', { teamId }))}
                />
            )}
            <Button
                {...look}
                label={t('spreadsheet.title')}
                onPress={() => navigation.navigate('Spreadsheet', { teamId })}
            />
        </Row>
    );
};

export default FirmActions;
