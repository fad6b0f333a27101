/** Ticks like the real clock, from wherever a test puts it. */
export function createMovableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(ms: number) {
      offset += ms;
    },
    set(to: Date | string) {
      offset = new Date(to).getTime() - Date.now();
    },
  };
}
