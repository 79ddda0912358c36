import { createStore } from '../src/store/createStore';
import { entryDropped, selectQueue } from '../src/store/queueSlice';
import { createDisk } from './support/disk';

const itemOf = (id, accountId = 'anna') => ({
    accountId,
    teamId: 't',
    projectId: 'p',
    projectName: 'Villa',
    entry: { id, kind: 'cash' },
});

const launch = async (disk) => {
    const app = createStore(disk);
    await app.rehydrated;
    return {
        ...app,
        ids: (accountId = 'anna') => selectQueue(app.store.getState(), accountId).map(({ entry }) => entry.id),
    };
};

test('an entry is on the device once it is called saved, in order and for its account alone', async () => {
    const disk = createDisk();
    const app = await launch(disk);
    for (const item of [itemOf('c'), itemOf('a'), itemOf('x', 'bruno'), itemOf('b'), itemOf('c')]) {
        expect(await app.enqueue(item)).toBe(true);
    }
    const restarted = await launch(disk);
    expect([restarted.ids(), restarted.ids('bruno')]).toEqual([['c', 'a', 'b'], ['x']]);
});

test('a full device gives a failure, not a false success', async () => {
    const disk = createDisk();
    const app = await launch(disk);
    disk.failsToWrite = true;
    jest.spyOn(console, 'error').mockImplementation(() => {});
    expect(await app.enqueue(itemOf('a'))).toBe(false);
    expect(app.ids()).toEqual([]);
});

test('a failed read at start-up wipes nothing, and the entries come back', async () => {
    const disk = createDisk();
    await (await launch(disk)).enqueue(itemOf('a'));
    disk.failsToRead = true;
    const app = await launch(disk);
    await app.enqueue(itemOf('b'));
    disk.failsToRead = false;
    await app.catchUpQueue();
    expect([app.ids().sort(), (await launch(disk)).ids().sort()]).toEqual([
        ['a', 'b'],
        ['a', 'b'],
    ]);
});

test('two tabs keep each other’s entries, and do not bring back a sent one', async () => {
    const disk = createDisk();
    const [left, right] = [await launch(disk), await launch(disk)];
    await left.enqueue(itemOf('a'));
    await right.enqueue(itemOf('b'));
    await right.catchUpQueue();
    left.store.dispatch(entryDropped('a'));
    await left.enqueue(itemOf('c'));
    await right.enqueue(itemOf('d'));
    expect((await launch(disk)).ids().sort()).toEqual(['b', 'c', 'd']);
});

test('format 1 opens; a damaged record or a later format is left untouched', async () => {
    const disk = createDisk();
    const item =
        '{"accountId":"anna","teamId":"t","projectId":"p","projectName":"Villa","entry":{"id":"a","kind":"cash"},"position":1,"rejection":null}';
    disk.records
        .set('queue.a', `{"version":1,"item":${item}}`)
        .set('queue.y', '{"version":3,"item":{"entry":{"id":"y"}}}')
        .set('queue.z', '{"vers');
    const app = await launch(disk);
    await app.enqueue(itemOf('b'));
    expect(app.ids()).toEqual(['a', 'b']);
    expect([disk.records.get('queue.y'), disk.records.get('queue.z')]).toEqual([
        '{"version":3,"item":{"entry":{"id":"y"}}}',
        '{"vers',
    ]);
});
