const EVENT_TYPES = ['online', 'offline'];

export function addNetworkListener(listener: () => void): () => void {
  EVENT_TYPES.forEach(type => window.addEventListener(type, listener));
  return () =>
    EVENT_TYPES.forEach(type => window.removeEventListener(type, listener));
}
