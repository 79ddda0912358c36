import { t } from '../../locales';
import Button from '../primitives/Button';
import DialogCard from '../primitives/DialogCard';

const ConfirmDialog = ({ title, message, confirmLabel, choices, cancelLabel, icon, danger, onAnswer }) => (
    <DialogCard
        title={title}
        message={message}
        icon={icon ?? (danger ? 'alert-triangle' : 'help-circle')}
        tone={danger ? 'bad' : 'primary'}
        onClose={() => onAnswer(false)}
    >
        {choices?.map(({ value, label }) => (
            <Button key={value} small variant="secondary" label={label} onPress={() => onAnswer(value)} />
        ))}
        {confirmLabel && (
            <Button label={confirmLabel} variant={danger ? 'danger' : 'primary'} onPress={() => onAnswer(true)} />
        )}
        <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => onAnswer(false)} />
    </DialogCard>
);

export default ConfirmDialog;
