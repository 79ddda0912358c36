import { t } from '../../locales';
import AppText from '../primitives/AppText';
import Button from '../primitives/Button';
import Sheet from '../primitives/Sheet';

const Explanation = ({ figure: { label, value, explanation, costFilter }, onOpenCosts, onClose }) => {
    const openCosts = () => {
        onClose();
        onOpenCosts(costFilter);
    };
    return (
        <Sheet title={label} onClose={onClose}>
            <AppText variant="figure" tone="primary">
                {value}
            </AppText>
            {explanation.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
            ))}
            {costFilter && (
                <Button variant="secondary" icon="list" label={t('economic.seeEntries')} onPress={openCosts} />
            )}
        </Sheet>
    );
};

export default Explanation;
