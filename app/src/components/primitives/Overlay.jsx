import { Modal } from 'react-native';

/** Covers the whole app while it is rendered. The Modal gives it the back button, Escape and the focus. */
const Overlay = ({ label, fades, onClose, children }) => (
    <Modal
        transparent
        statusBarTranslucent
        animationType={fades ? 'fade' : 'none'}
        aria-label={label}
        onRequestClose={onClose}
    >
        {children}
    </Modal>
);

export default Overlay;
