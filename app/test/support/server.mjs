// The real server on an in-memory database, in a process of its own because Jest cannot load ES modules.
import { startServer } from '../../../server/test/support/harness.js';

const server = await startServer({ after: (cleanUp) => process.once('disconnect', cleanUp) }, { at: new Date() });
process.send(await server.address());
