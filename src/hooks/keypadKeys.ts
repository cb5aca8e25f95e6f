/** A phone's hardware keyboard reaches the keypad by moving focus, as it does any button. */
export const onKeypadKey = (_press: (key: string) => void) => (): void => undefined;
