import { appHidden, appShown, dataOpened } from '../events';
import type { Effects } from '../types';
import { saveData } from './storage';

export const appEffects: Effects = ({ listen, dispatch, getState, services: { lifecycle } }) => {
  if (!lifecycle.isVisible()) dispatch(appHidden());
  lifecycle.onVisibilityChange((visible) => {
    if (visible !== getState().app.isVisible) dispatch(visible ? appShown() : appHidden());
  });

  let savesUnderWay = 0;
  lifecycle.askBeforeClosing(() => savesUnderWay > 0 || getState().app.saveError !== null);

  listen({
    predicate: (action, next, previous) => next.data !== previous.data && !dataOpened.match(action),
    effect: async () => {
      savesUnderWay++;
      await dispatch(saveData());
      savesUnderWay--;
    },
  });
};
