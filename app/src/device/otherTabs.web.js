export const onWriteByOtherTab = (keyPrefix, listener) => {
    const onStorage = ({ key }) => (key === null || key.startsWith(keyPrefix)) && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
};
