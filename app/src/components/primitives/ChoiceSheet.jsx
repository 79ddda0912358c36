import Icon from './Icon';
import MenuRow from './MenuRow';
import Sheet from './Sheet';

/** One choice among `options` (`{ value, label }`). It closes on choosing. */
const ChoiceSheet = ({ title, options, value, onChange, onClose }) => (
    <Sheet title={title} onClose={onClose}>
        {options.map((option) => (
            <MenuRow
                key={option.value ?? ''}
                role="radio"
                aria-checked={option.value === value}
                title={option.label}
                trailing={option.value === value ? <Icon name="check" /> : null}
                onPress={() => {
                    onClose();
                    onChange(option.value);
                }}
            />
        ))}
    </Sheet>
);

export default ChoiceSheet;
