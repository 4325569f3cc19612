export default function stopServer() {
  return globalThis.seededWorld.close();
}
