import { useMemo, useState } from 'react';
import { FeedbackContext } from '../hooks/useFeedback';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

const FeedbackProvider = ({ children }) => {
    const [question, setQuestion] = useState(null);
    const [notice, setNotice] = useState(null);
    const feedback = useMemo(
        () => ({
            toast: (message) => setNotice((last) => ({ message, number: (last?.number ?? 0) + 1 })),
            confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
        }),
        [],
    );
    const answer = (isConfirmed) => {
        setQuestion(null);
        question.resolve(isConfirmed);
    };

    return (
        <FeedbackContext value={feedback}>
            {children}
            {notice && <Toast key={notice.number} message={notice.message} onGone={() => setNotice(null)} />}
            {question && <ConfirmDialog {...question} onAnswer={answer} />}
        </FeedbackContext>
    );
};

export default FeedbackProvider;
