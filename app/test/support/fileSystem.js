// expo-file-system's File, Directory and Paths over a map, refusing what the real ones refuse.
const FOLDER = Symbol('folder');

export const disk = new Map();

export const Paths = { cache: 'file:///cache' };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

export class File {
    constructor(...path) {
        this.uri = path.map((part) => part.uri ?? part).join('/');
    }

    get exists() {
        return disk.has(this.uri);
    }

    delete() {
        if (!this.exists) throw new Error(`No such file: ${this.uri}`);
        for (const uri of [...disk.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
    }

    async move({ uri }) {
        if (!disk.has(parentOf(uri)) || disk.has(uri)) throw new Error(`Cannot move to ${uri}`);
        disk.set(uri, disk.get(this.uri));
        this.delete();
        this.uri = uri;
    }
}

export class Directory extends File {
    create({ intermediates } = {}) {
        const parent = parentOf(this.uri);
        if (intermediates && parent !== Paths.cache) disk.set(parent, FOLDER);
        if (this.exists || !(parent === Paths.cache || disk.has(parent))) throw new Error(`Cannot create ${this.uri}`);
        disk.set(this.uri, FOLDER);
    }

    list() {
        return [...disk.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
    }
}
