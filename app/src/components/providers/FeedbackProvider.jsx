import { useMemo, useRef, useState } from 'react';
import { FeedbackContext } from '../../hooks/useFeedback';
import ConfirmDialog from './ConfirmDialog';
import ConflictDialog from './ConflictDialog';
import Toast from './Toast';

const FeedbackProvider = ({ children }) => {
    const [question, setQuestion] = useState(null);
    const [notice, setNotice] = useState(null);
    const latest = useRef({ number: 0 });
    const feedback = useMemo(() => {
        const ask = (Dialog, props, declined) =>
            new Promise((resolve) => {
                // A question that another replaces counts as declined, so that whoever asked it does not wait for ever.
                latest.current.decline?.();
                latest.current = {
                    Dialog,
                    props,
                    resolve,
                    decline: () => resolve(declined),
                    number: latest.current.number + 1,
                };
                setQuestion(latest.current);
            });
        return {
            toast: (message) => setNotice((last) => ({ message, number: (last?.number ?? 0) + 1 })),
            confirm: (asked) => ask(ConfirmDialog, asked, false),
            settleConflict: (conflicts) => ask(ConflictDialog, { conflicts }, null),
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
            {question && <question.Dialog key={`question${question.number}`} {...question.props} onAnswer={answer} />}
        </FeedbackContext>
    );
};

export default FeedbackProvider;
