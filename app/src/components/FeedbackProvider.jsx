import { useMemo, useState } from 'react';
import { FeedbackContext } from '../hooks/useFeedback';
import ConfirmDialog from './ConfirmDialog';
import ConflictDialog from './ConflictDialog';
import Toast from './Toast';

const FeedbackProvider = ({ children }) => {
    const [question, setQuestion] = useState(null);
    const [notice, setNotice] = useState(null);
    const feedback = useMemo(() => {
        const ask = (Dialog, props) => new Promise((resolve) => setQuestion({ Dialog, props, resolve }));
        return {
            toast: (message) => setNotice((last) => ({ message, number: (last?.number ?? 0) + 1 })),
            confirm: (asked) => ask(ConfirmDialog, asked),
            settleConflict: (conflicts) => ask(ConflictDialog, { conflicts }),
        };
    }, []);
    const answer = (value) => {
        setQuestion(null);
        question.resolve(value);
    };

    return (
        <FeedbackContext value={feedback}>
            {children}
            {notice && <Toast key={notice.number} message={notice.message} onGone={() => setNotice(null)} />}
            {question && <question.Dialog {...question.props} onAnswer={answer} />}
        </FeedbackContext>
    );
};

export default FeedbackProvider;
