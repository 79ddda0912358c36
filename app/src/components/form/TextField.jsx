import { useController } from 'react-hook-form';
import InputBox from './InputBox';

const KEYBOARDS = {
    amount: { inputMode: 'decimal', unit: '€', placeholder: '0,00' },
    decimal: { inputMode: 'decimal' },
    whole: { inputMode: 'numeric' },
    email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
};

/** A typed field of the surrounding form. `type` picks the keypad: `amount`, `decimal`, `whole` or `email`. */
const TextField = ({ name, type, ...inputProps }) => {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ name });
    return (
        <InputBox
            ref={ref}
            name={name}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error?.message}
            {...KEYBOARDS[type]}
            {...inputProps}
        />
    );
};

export default TextField;
