import { randomBytes } from 'node:crypto';

const { TEST_DATABASE_URL } = process.env;

/** A test's options. */
export const ONLY_ON_POSTGRES = { skip: !TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

export async function queryAt(connectionString, text) {
    const { Client } = await import('pg');
    const client = new Client({ connectionString });
    await client.connect();
    return (await client.query(text).finally(() => client.end())).rows;
}

/** The address of a new, empty database, or nothing when the tests run on the embedded one. */
export async function newDatabase(cluster = TEST_DATABASE_URL) {
    if (!cluster) return undefined;
    const name = `wpd_test_${randomBytes(8).toString('hex')}`;
    await queryAt(cluster, `create database ${name}`);
    return Object.assign(new URL(cluster), { pathname: name }).href;
}

export async function dropDatabase(url, cluster = TEST_DATABASE_URL) {
    if (url) await queryAt(cluster, `drop database ${new URL(url).pathname.slice(1)} with (force)`);
}
