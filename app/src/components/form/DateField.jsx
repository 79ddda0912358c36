import { useController } from 'react-hook-form';
import DateInput from './DateInput';

const DateField = ({ name, ...inputProps }) => {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ name });
    return (
        <DateInput
            ref={ref}
            name={name}
            value={value}
            onChange={onChange}
            onBlur={onBlur}
            error={error?.message}
            {...inputProps}
        />
    );
};

export default DateField;
