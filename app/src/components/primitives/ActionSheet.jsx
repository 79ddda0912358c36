import MenuRow from './MenuRow';
import Sheet from './Sheet';

/** `actions` are MenuRow props; falsy ones are skipped. The sheet closes before the action runs. */
const ActionSheet = ({ title, actions, onClose }) => (
    <Sheet title={title} onClose={onClose}>
        {actions.filter(Boolean).map(({ onPress, ...rowProps }) => (
            <MenuRow
                key={rowProps.title}
                trailing={null}
                {...rowProps}
                onPress={() => {
                    onClose();
                    onPress();
                }}
            />
        ))}
    </Sheet>
);

export default ActionSheet;
