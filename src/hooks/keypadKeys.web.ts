/** Passes on typed digits and Backspace until the returned function is called. */
export function onKeypadKey(press: (key: string) => void): () => void {
  const listener = ({ key, repeat, ctrlKey, metaKey }: KeyboardEvent): void => {
    if (/^(\d|Backspace)$/.test(key) && !repeat && !ctrlKey && !metaKey) press(key);
  };
  addEventListener('keydown', listener);
  return () => removeEventListener('keydown', listener);
}
