import { showDate } from '../../../domain/display';
import PeriodFields from '../components/export/PeriodFields';
import FormScreen from '../components/form/FormScreen';
import Labelled from '../components/form/Labelled';
import MenuRow from '../components/primitives/MenuRow';
import { KIND_VIEWS } from '../entryKinds';
import { useAccess } from '../hooks/useAccess';
import { useSpreadsheetForm } from '../hooks/useSpreadsheetForm';
import { t } from '../locales';
import { PERIODS } from '../utils/periods';
import { todayInRome } from '../utils/today';

const PRESETS = ['previousMonth', 'thisMonth', 'thisYear', 'allTime'];
const SHEET_ICONS = {
    projects: 'briefcase',
    costs: KIND_VIEWS.cost.icon,
    cash: KIND_VIEWS.cash.icon,
    logs: KIND_VIEWS.log.icon,
};

const hintOf = (period) => {
    if (period === 'custom' || period === 'allTime') return undefined;
    const { from, to } = PERIODS[period](todayInRome());
    return t('projectForm.rangeDates', { from: showDate(from), to: showDate(to) });
};

const SpreadsheetScreen = ({ route }) => {
    const { teamId } = route.params;
    const { team, offlineReason } = useAccess(teamId);
    const { form, create } = useSpreadsheetForm(teamId);

    return (
        <FormScreen
            form={form}
            title={t('spreadsheet.title')}
            subtitle={team?.name}
            asksBeforeLeaving={false}
            submit={{ label: t('spreadsheet.create'), icon: 'download', onPress: create }}
            disabledReason={offlineReason}
        >
            <PeriodFields presets={PRESETS} names={['from', 'to']} hintOf={hintOf} />
            <Labelled label={t('spreadsheet.contents')}>
                {Object.entries(SHEET_ICONS).map(([sheet, icon]) => (
                    <MenuRow
                        key={sheet}
                        icon={icon}
                        title={t(`spreadsheet.sheets.${sheet}`)}
                        hint={t(`spreadsheet.sheetHints.${sheet}`)}
                    />
                ))}
            </Labelled>
        </FormScreen>
    );
};

export default SpreadsheetScreen;
