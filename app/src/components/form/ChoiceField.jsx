import { useController } from 'react-hook-form';
import Chips from '../primitives/Chips';
import Labelled from './Labelled';

const ChoiceField = ({ name, label, hint, ...chipsProps }) => {
    const { field, fieldState } = useController({ name });
    return (
        <Labelled label={label} hint={hint} error={fieldState.error?.message}>
            <Chips label={label} value={field.value} onChange={field.onChange} {...chipsProps} />
        </Labelled>
    );
};

export default ChoiceField;
