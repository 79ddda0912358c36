import { useDispatch, useSelector } from 'react-redux';
import { THEMES } from '../../../../domain/vocabulary';
import { useAccountId } from '../../hooks/useAccountId';
import { optionsFrom, t } from '../../locales';
import { themeChosen } from '../../store/settingsSlice';
import Card from '../primitives/Card';
import Chips from '../primitives/Chips';

const ThemeCard = () => {
    const dispatch = useDispatch();
    const accountId = useAccountId();
    const theme = useSelector((state) => state.settings.theme);
    return (
        <Card title={t('settings.theme')}>
            <Chips
                label={t('settings.theme')}
                options={optionsFrom(THEMES, 'settings.themes')}
                value={theme}
                onChange={(chosen) => dispatch(themeChosen(chosen, accountId))}
            />
        </Card>
    );
};

export default ThemeCard;
