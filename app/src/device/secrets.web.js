export const MAY_HOLD_LEFTOVERS = false;

export const readSecret = async (key) => JSON.parse(localStorage.getItem(key));

export const writeSecret = async (key, value) =>
    value ? localStorage.setItem(key, JSON.stringify(value)) : localStorage.removeItem(key);
