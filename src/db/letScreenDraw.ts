/** On a phone each read leaves the JavaScript thread anyway. */
export async function letScreenDraw(): Promise<void> {}
