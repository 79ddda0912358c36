import { useState } from 'react';
import { notifyManager } from '@tanstack/react-query';
import { useAction } from './useAction';
import { useReviseMe } from './useMe';

/** The account's `saved` toggles under the taps still on their way, which are sent in order. A tap that fails is undone. */
export const useNotificationToggles = (saved) => {
    const reviseMe = useReviseMe();
    const [taps, setTaps] = useState([]);
    // Scheduled behind the server's answer, or the switch would jump back for a frame.
    const forget = (tap) => notifyManager.schedule(() => setTaps((all) => all.filter((other) => other !== tap)));
    const revision = useAction((tap) => reviseMe({ notifications: tap }).finally(() => forget(tap)), {
        scope: 'notifications',
    });
    const turn = (kind, isOn) => {
        const tap = { [kind]: isOn };
        setTaps((all) => [...all, tap]);
        revision.run(tap);
    };
    return { shown: Object.assign({}, saved, ...taps), turn };
};
