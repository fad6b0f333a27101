interface KeyPress {
  nativeEvent: {
    key: string;
    keyCode?: number;
    shiftKey?: boolean;
    isComposing?: boolean;
  };
  preventDefault(): void;
}

/** Safari ends a composition before its last Enter, which then has only this code. */
const IME_KEY_CODE = 229;

/** Shift+Enter still starts a line, and Enter still picks an IME's candidate. */
export function onEnter(send: () => void): (event: KeyPress) => void {
  return event => {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent;
    if (
      key === 'Enter' &&
      !shiftKey &&
      !isComposing &&
      keyCode !== IME_KEY_CODE
    ) {
      event.preventDefault();
      send();
    }
  };
}
