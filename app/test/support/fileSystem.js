// expo-file-system's File, Directory and Paths over a map, refusing what the real ones refuse.
import { Buffer } from 'node:buffer';

const FOLDER = Symbol('folder');

/** A Buffer for each file. Set `isFull` to make writes fail. */
export const disk = Object.assign(new Map(), { isFull: false });

export const Paths = { cache: 'file:///cache' };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

const isPermitted = (uri) => uri.startsWith(`${Paths.cache}/`);

class Path {
    constructor(...path) {
        this.uri = path.map((part) => part.uri ?? part).join('/');
    }

    get exists() {
        return isPermitted(this.uri) && disk.has(this.uri);
    }

    delete() {
        if (!this.exists) throw new Error(`Missing or not permitted: ${this.uri}`);
        for (const uri of [...disk.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
    }

    create({ intermediates, overwrite } = {}) {
        if (!isPermitted(this.uri) || (this.exists && !overwrite)) throw new Error(`Cannot create ${this.uri}`);
        const parent = new Directory(parentOf(this.uri));
        if (parent.uri !== Paths.cache && !parent.exists) {
            if (!intermediates) throw new Error(`No such folder: ${parent.uri}`);
            parent.create({ intermediates });
        }
        disk.set(this.uri, this instanceof Directory ? FOLDER : Buffer.alloc(0));
    }
}

export class File extends Path {
    async arrayBuffer() {
        if (!this.exists) throw new Error(`Missing or not permitted: ${this.uri}`);
        return Uint8Array.from(disk.get(this.uri)).buffer;
    }

    async text() {
        return Buffer.from(await this.arrayBuffer()).toString();
    }

    write(content, { encoding } = {}) {
        if (!this.exists) this.create();
        if (disk.isFull) throw new Error('No space left on device');
        disk.set(this.uri, Buffer.from(content, encoding));
    }
}

export class Directory extends Path {
    list() {
        return [...disk.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
    }
}
