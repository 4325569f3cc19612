import { parseArgs } from 'node:util';
import { Obstacle } from './obstacle.js';

const USUAL_PORTS = { api: 3000, identity: 3001, mailbox: 8025, app: 8081 };
const MAX_OFFSET = 65_535 - Math.max(...Object.values(USUAL_PORTS));
const FLAG = { type: 'boolean', default: false };

function readFlags(args) {
  try {
    return parseArgs({ args, options: { lan: FLAG, reset: FLAG } }).values;
  } catch (error) {
    throw new Obstacle(error.message, 'Usage: npm run dev -- [--lan] [--reset]');
  }
}

function readPorts({ PORT_OFFSET = 0 }) {
  const offset = Number(PORT_OFFSET);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_OFFSET)
    throw new Obstacle(`PORT_OFFSET must be a whole number from 0 to ${MAX_OFFSET}.`);
  return Object.fromEntries(
    Object.entries(USUAL_PORTS).map(([name, port]) => [name, port + offset]),
  );
}

export const readOptions = (args, env) => ({ ...readFlags(args), ports: readPorts(env) });
