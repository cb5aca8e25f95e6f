import { chooseGoal } from '@/training/goal/reaching';
import { changeSetup, logFirstPullUp } from '@/training/ladder/answers';
import { swapSet, swapSetBack } from '@/training/ladder/swap';
import { defineRules } from '../defineRules';

export const levelRules = defineRules('levels', {
  setupChanged: changeSetup,
  firstPullUpLogged: logFirstPullUp,
  setSwapped: swapSet,
  setSwappedBack: swapSetBack,
  goalChosen: chooseGoal,
});

export const { setupChanged, firstPullUpLogged, setSwapped, setSwappedBack, goalChosen } = levelRules.actions;
