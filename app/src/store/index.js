import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAccountChange } from '../api/session';
import { onWriteByOtherTab } from '../device/otherTabs';
import { createStore } from './createStore';
import { QUEUE_KEY_PREFIX } from './queueStorage';
import { teamChosen } from './settingsSlice';

export const { store, rehydrated, enqueue, catchUpQueue } = createStore(AsyncStorage);

onWriteByOtherTab(QUEUE_KEY_PREFIX, catchUpQueue);

onAccountChange(({ previousAccountId }) => previousAccountId && store.dispatch(teamChosen(null)));
