/** localStorage answers at once, so a long read has to make way for paints and taps itself. */
export const letScreenDraw = (): Promise<void> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
