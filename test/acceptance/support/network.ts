type NetworkListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<NetworkListener>();
const onlineFetch = fetch;
let isConnected = true;

/** Replaces the expo-network module. */
export const expoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener: NetworkListener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

/** Routes the app's requests through `interceptor` until the test ends. */
export function interceptRequests(
  interceptor: (
    request: Request,
    sendRequest: () => Promise<Response>,
  ) => Promise<Response>,
) {
  globalThis.fetch = (input, init) =>
    interceptor(input instanceof Request ? input : new Request(input), () =>
      onlineFetch(input, init),
    );
}

export function setAirplaneMode(isEnabled: boolean) {
  isConnected = !isEnabled;
  globalThis.fetch = isEnabled
    ? () => Promise.reject(new TypeError("Network request failed"))
    : onlineFetch;
  for (const listener of listeners) listener({ isConnected });
}
