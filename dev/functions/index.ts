import { createBackend } from '../../functions/src/backend';
import { createDevConsole } from './devConsole';
import { joinStack } from './stack';

const { world, standIns } = joinStack();

// The emulator starts a process per function. Connecting now keeps that wait out of its first call.
if (process.env.FUNCTION_TARGET) {
  world.db.doc('standIns/warmUp').get().catch(console.error);
}

module.exports = {
  ...createBackend(() => world),
  devConsole: createDevConsole(world, standIns),
};
