import type { Step } from './step';

/** Format 1 kept only the latest answer to the coach. Its offer of harder targets has no successor. */
export const v2Coach: Step = {
  enrollments: ({ lastAnswer, ...enrollment }) =>
    !lastAnswer || (lastAnswer as { offer?: unknown }).offer === 'harder'
      ? enrollment
      : { ...enrollment, answers: [lastAnswer] },
};
