interface KeyPress {
  key: string;
  preventDefault(): void;
}

/** Props that run a handler for each named key of a browser's keyboard. */
export function onKeys(handlers: Record<string, () => void>): object {
  return {
    onKeyDown(event: KeyPress): void {
      const handle = handlers[event.key];
      if (handle) {
        event.preventDefault();
        handle();
      }
    },
  };
}
