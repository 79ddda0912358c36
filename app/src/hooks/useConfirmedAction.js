import { useAction } from './useAction';
import { useFeedback } from './useFeedback';

/** A `useAction` whose `ask(question, input)` runs it only once the user has confirmed. */
export const useConfirmedAction = (write, options) => {
    const { confirm } = useFeedback();
    const { run, isPending } = useAction(write, options);
    return { isPending, ask: async (question, input) => (await confirm({ danger: true, ...question })) && run(input) };
};
