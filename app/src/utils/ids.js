import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Not randomUUID: browsers lack it on plain HTTP, as on a site's LAN.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
