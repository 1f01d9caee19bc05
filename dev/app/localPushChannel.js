const POLL_INTERVAL_MS = 1000;

/** The app half of the local PushChannel. It collects payloads from the dev server at `apiUrl`. */
export function createLocalPushChannel(apiUrl) {
  let deviceToken = null;

  async function collectPayloads() {
    if (!deviceToken) return [];
    try {
      const response = await fetch(`${apiUrl}/dev/push/${deviceToken}/collect`, { method: 'POST' });
      return await response.json();
    } catch {
      // While the device is offline, the server keeps its payloads queued.
      return [];
    }
  }

  return {
    async register(newDeviceToken) {
      deviceToken = newDeviceToken;
    },
    onReceive(handler) {
      const timer = setInterval(async () => {
        for (const payload of await collectPayloads()) handler(payload);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
