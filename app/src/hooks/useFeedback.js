import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * `toast(message)` says something briefly.
 * `confirm({ title, message, confirmLabel, cancelLabel, icon, danger })` asks, and resolves to the answer.
 */
export const useFeedback = () => useContext(FeedbackContext);
