import { useState } from 'react';
import { t } from '../../locales';
import RoundButton from '../primitives/RoundButton';
import TextField from './TextField';

const PasswordInput = ({ isNew, ...fieldProps }) => {
    const [isShown, setIsShown] = useState(false);
    return (
        <TextField
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            trailing={
                <RoundButton
                    icon={isShown ? 'eye-off' : 'eye'}
                    label={t(isShown ? 'form.hideCharacters' : 'form.showCharacters')}
                    onPress={() => setIsShown(!isShown)}
                />
            }
            {...fieldProps}
        />
    );
};

export default PasswordInput;
