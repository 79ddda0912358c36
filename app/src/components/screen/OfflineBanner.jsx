import { showInstant } from '../../../../domain/display';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTrouble } from '../../hooks/useIsOnline';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Icon from '../primitives/Icon';
import Row from '../primitives/Row';

/** `dataAt` is when the screen's data was last read from the server. */
const OfflineBanner = ({ dataAt }) => {
    const styles = useStyles();
    const trouble = useTrouble();
    if (!trouble) return null;
    const banner = t(`${trouble}.banner`);
    const isDated = dataAt && trouble !== 'serverFull';
    return (
        <Row role="status" style={styles.banner}>
            <Icon name={trouble === 'offline' ? 'wifi-off' : 'server'} tone="warn" size={15} />
            <AppText variant="captionStrong" tone="warn" style={styles.text}>
                {isDated ? t('offline.withTime', { banner, time: showInstant(dataAt) }) : banner}
            </AppText>
        </Row>
    );
};

const useStyles = themedStyles((colors) => ({
    banner: {
        alignSelf: 'center',
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs + 2,
        borderRadius: RADIUS.md,
        backgroundColor: colors.warnSoft,
    },
    text: { flexShrink: 1 },
}));

export default OfflineBanner;
