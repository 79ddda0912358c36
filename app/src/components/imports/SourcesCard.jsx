import { useNavigation } from '@react-navigation/native';
import { RADIUS, SPACE } from '../../constants/layout';
import { chooseFiles } from '../../device/chooseFiles';
import { useAccess } from '../../hooks/useAccess';
import { useDroppedFiles } from '../../hooks/useDroppedFiles';
import { useFeedback } from '../../hooks/useFeedback';
import { themedStyles } from '../../hooks/useTheme';
import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Card from '../primitives/Card';
import Column from '../primitives/Column';
import IconBadge from '../primitives/IconBadge';
import Notice from '../primitives/Notice';
import Row from '../primitives/Row';
import Failures from './Failures';

/** `isAdding` while there is a review, which the files then join. */
const SourcesCard = ({ params, isAdding, failures, onFiles }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { toast } = useFeedback();
    const { paid, offlineReason } = useAccess(params.teamId);
    const { canDrop, isOver } = useDroppedFiles((files) => paid('cost.import', () => onFiles(files))());
    const choose = () => chooseFiles().then(onFiles, () => toast(t('imports.cannotOpen')));
    const disabled = Boolean(offlineReason);
    return (
        <Card>
            <Column gap="sm" style={[styles.zone, canDrop && styles.target, isOver && styles.over]}>
                <IconBadge name="upload" size={56} />
                <AppText variant="value" centered>
                    {t(`imports.sources.${isAdding ? 'more' : 'title'}`)}
                </AppText>
                <AppText tone="muted" centered>
                    {t('imports.sources.formats')}
                </AppText>
                {canDrop && (
                    <AppText variant="captionStrong" tone="primary" centered>
                        {t('imports.sources.drop')}
                    </AppText>
                )}
            </Column>
            <Failures failures={failures} />
            {offlineReason && <Notice tone="warn" message={offlineReason} />}
            <Row wrap style={styles.buttons}>
                <Button
                    grow
                    variant={isAdding ? 'secondary' : 'primary'}
                    icon="folder"
                    label={t('imports.sources.choose')}
                    disabled={disabled}
                    onPress={paid('cost.import', choose)}
                />
                <Button
                    grow
                    variant="secondary"
                    icon="clipboard"
                    label={t('imports.paste.title')}
                    disabled={disabled}
                    onPress={paid('cost.import', () => navigation.navigate('ImportPaste', params))}
                />
            </Row>
        </Card>
    );
};

const useStyles = themedStyles((colors) => ({
    zone: { alignItems: 'center', padding: SPACE.md },
    target: { borderRadius: RADIUS.md, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.border },
    over: { borderColor: colors.primaryFill, backgroundColor: colors.sunken },
    buttons: { rowGap: SPACE.sm },
}));

export default SourcesCard;
