import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * `toast(message)` says something briefly.
 * `confirm({ title, message, confirmLabel, cancelLabel, icon, danger })` asks, and resolves to the answer: true, false,
 * or the value of one of its `choices`.
 * `settleConflict(conflicts)` resolves to the side chosen for each label, or to null.
 */
export const useFeedback = () => useContext(FeedbackContext);
