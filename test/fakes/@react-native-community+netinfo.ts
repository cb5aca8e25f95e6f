const listeners = new Set<(state) => void>();
let state;
let pollsGoogle;

/** The phone starts off Wi-Fi. */
export function joinNetwork(type: string, ipAddress: string | null = null) {
  state = { type, details: { ipAddress } };
  listeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  listeners.clear();
  pollsGoogle = true;
  joinNetwork('cellular');
});

export default {
  configure: ({ reachabilityShouldRun = () => true }) => void (pollsGoogle = reachabilityShouldRun()),
  addEventListener(listener) {
    if (pollsGoogle) throw new Error('netinfo would poll a Google address');
    listeners.add(listener);
    void Promise.resolve().then(() => listeners.has(listener) && listener(state));
    return () => listeners.delete(listener);
  },
};
