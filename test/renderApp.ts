import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { settle, startApp } from './phone';

let app;

/** The open screen's file in app/, without its extension or `/index`. */
export const openRoute = () => app.getSegments().join('/');

/** The whole app, routes included, as a phone would draw it. */
export async function renderApp(data?, initialUrl = '/', services = {}) {
  const store = await startApp(data, services);
  app = await renderRouter('./app', { initialUrl });
  await act(settle);
  return store;
}

export async function press(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await act(settle);
}
