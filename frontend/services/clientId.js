import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

const UUID_BYTES = 16;

export const createClientId = () => createUuid({ random: getRandomBytes(UUID_BYTES) });
