/**
 * An object as pieces of JSON. A value that is a generator of pages becomes one array, and a function is called when its
 * turn comes, so that it can give the total of what went before.
 */
export async function* jsonPiecesOf(object) {
    let opening = '{';
    for (const [name, value] of Object.entries(object)) {
        yield `${opening}${JSON.stringify(name)}:`;
        opening = ',';
        if (value?.[Symbol.asyncIterator]) yield* arrayPiecesOf(value);
        else yield JSON.stringify(typeof value === 'function' ? value() : value);
    }
    yield '}';
}

async function* arrayPiecesOf(pages) {
    let separator = '';
    yield '[';
    for await (const page of pages) {
        if (page.length === 0) continue;
        yield separator + JSON.stringify(page).slice(1, -1);
        separator = ',';
    }
    yield ']';
}
