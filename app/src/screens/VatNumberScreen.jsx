import VatNumberForm from '../components/imports/VatNumberForm';
import PendingScreen from '../components/screen/PendingScreen';
import { useTeams } from '../hooks/useTeams';
import { useVatNumber } from '../hooks/useVatNumber';
import { t } from '../locales';

const VatNumberScreen = ({ route: { params }, navigation }) => {
    const teams = useTeams();
    const { vatNumber = '' } = useVatNumber(params.teamId);
    if (!teams.data) return <PendingScreen query={teams} title={t('imports.vatNumber.title')} />;
    return <VatNumberForm teamId={params.teamId} initial={vatNumber} onSaved={() => navigation.goBack()} />;
};

export default VatNumberScreen;
