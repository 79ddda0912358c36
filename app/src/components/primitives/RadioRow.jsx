import Icon from './Icon';
import MenuRow from './MenuRow';

const RadioRow = ({ selected, ...rowProps }) => (
    <MenuRow
        role="radio"
        aria-checked={selected}
        trailing={selected ? <Icon name="check-circle" size={24} /> : <Icon name="circle" size={24} tone="outline" />}
        {...rowProps}
    />
);

export default RadioRow;
