import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldedForSearch, isFoundBy } from '../../domain/search.js';
import { startServer } from './support/harness.js';
import { cost, openFirm } from './support/people.js';

const FOUND_BY = {
    'Scuola di Cantù': ['cantu', "cantu'", 'CANTÙ', 'cantù scuola', 'cantu\u0300'],
    'Ospedale Sant’Anna, ala\u00A0nord': ["sant'anna ospedale", 'ala nord'],
    "Villa Sant'Anna": ['sant’anna villa', ' villa   santanna '],
    "D'Amico & Figli <b>più</b> 100% _x_": ["D'Amico & Figli <b>più</b> 100% _x_", '%', '_'],
};

test('projects and costs are found as people type, on the server and on the device alike', async (t) => {
    const { owner, teamUrl, entriesUrl, addProject } = await openFirm(await startServer(t));
    const names = Object.keys(FOUND_BY);
    for (const name of names)
        await Promise.all([addProject({ name }), owner.post(entriesUrl, cost(1, { description: name }))]);

    for (const [name, query] of names.flatMap((text) => FOUND_BY[text].map((typed) => [text, typed]))) {
        const q = encodeURIComponent(query);
        const found = [
            (await owner.list(`${teamUrl}/projects?q=${q}`)).map((project) => project.name),
            (await owner.list(`${entriesUrl}?kind=cost&q=${q}`)).map(({ description }) => description),
            names.filter((text) => isFoundBy(query, foldedForSearch(text))),
        ];
        assert.deepEqual(found, [[name], [name], [name]], query);
    }
});
