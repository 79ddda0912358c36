import Feather from '@expo/vector-icons/Feather';
import { useColors } from '../../hooks/useTheme';

const Icon = ({ name, size = 20, tone = 'primary' }) => (
    <Feather name={name} size={size} color={useColors()[tone]} aria-hidden />
);

export default Icon;
