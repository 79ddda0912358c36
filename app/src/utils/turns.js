/** Gives `inTurn(work)`, which starts `work` once everything given to it before has settled. */
export const createTurns = () => {
    let lastTurn = Promise.resolve();
    return (work) => {
        const result = lastTurn.then(() => work());
        lastTurn = result.catch(() => {});
        return result;
    };
};
