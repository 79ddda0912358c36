import { useShownError } from '../../hooks/useErrorsInView';
import AppText from '../primitives/AppText';
import Column from '../primitives/Column';

/** A control's bold label above, and its error, or else its hint, below. */
const Labelled = ({ label, hint, error, focusName, style, children }) => (
    <Column ref={useShownError(error, focusName)} gap="xs" style={style}>
        <AppText variant="strong">{label}</AppText>
        {children}
        {error ? (
            <AppText variant="label" tone="bad" role="alert">
                {error}
            </AppText>
        ) : hint ? (
            <AppText variant="caption" tone="muted">
                {hint}
            </AppText>
        ) : null}
    </Column>
);

export default Labelled;
