import { TextInput } from 'react-native';
import { LIMITS } from '../../../../domain/limits';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { themedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../locales';
import Icon from './Icon';
import RoundButton from './RoundButton';
import Row from './Row';

const SearchBox = ({ label, value, onChange }) => {
    const styles = useStyles();
    const colors = useColors();
    return (
        <Row style={styles.box}>
            <Icon name="search" tone="muted" size={18} />
            <TextInput
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                value={value}
                onChangeText={onChange}
                maxLength={LIMITS.search}
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            {value !== '' && <RoundButton icon="x" label={t('common.clearSearch')} onPress={() => onChange('')} />}
        </Row>
    );
};

const useStyles = themedStyles((colors) => ({
    box: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colors.card },
    input: {
        ...TEXT_STYLES.input,
        lineHeight: undefined,
        flex: 1,
        minWidth: 0,
        minHeight: SIZE.touch,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
}));

export default SearchBox;
