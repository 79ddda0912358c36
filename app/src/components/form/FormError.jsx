import { useTrouble } from '../../hooks/useIsOnline';
import { t } from '../../locales';
import Notice from '../primitives/Notice';

const TROUBLE_CODES = ['unreachable', 'unavailable', 'storage_full'];

/** An error of the whole form. Once the server is back, all that is still true of it is that the form must be sent again. */
const FormError = ({ error }) => {
    const isOver = !useTrouble() && TROUBLE_CODES.includes(error.type);
    return (
        <Notice
            role="alert"
            tone={isOver ? 'warn' : 'bad'}
            message={isOver ? t('errors.unconfirmed') : error.message}
        />
    );
};

export default FormError;
