import { appHidden, appShown, dataOpened } from '../events';
import type { Effects } from '../types';
import { saveData } from './storage';

export const appEffects: Effects = ({ listen, dispatch, getState, services: { lifecycle } }) => {
  if (!lifecycle.isVisible()) dispatch(appHidden());
  lifecycle.onVisibilityChange((visible) => {
    if (visible !== getState().app.isVisible) dispatch(visible ? appShown() : appHidden());
  });

  listen({
    predicate: (action, next, previous) => next.data !== previous.data && !dataOpened.match(action),
    effect: () => void dispatch(saveData()),
  });
};
