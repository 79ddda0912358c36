import ProgressBar from 'react-native-progress/Bar';
import { useColors } from '../../hooks/useTheme';

/** A bar across the free width. `progress` is from 0 to 1. */
const ProgressLine = (barProps) => {
    const colors = useColors();
    return (
        <ProgressBar
            animated={false}
            width={null}
            borderWidth={0}
            color={colors.primaryFill}
            unfilledColor={colors.border}
            {...barProps}
        />
    );
};

export default ProgressLine;
