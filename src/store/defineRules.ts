import {
  createAction,
  type ActionCreatorWithoutPayload,
  type ActionCreatorWithPayload,
} from '@reduxjs/toolkit';
import type { StoredData } from '@/types/storedData';

export type DataRule<Payload = never> = (data: StoredData, payload: Payload) => Partial<StoredData>;

type ActionsOf<Rules extends Record<string, DataRule>> = {
  [Name in keyof Rules]: Parameters<Rules[Name]> extends [unknown, infer Payload]
    ? ActionCreatorWithPayload<Payload>
    : ActionCreatorWithoutPayload;
};

interface RuleSet<Rules extends Record<string, DataRule>> {
  actions: ActionsOf<Rules>;
  byType: Record<string, DataRule>;
}

/**
 * Makes an action of each pure rule, and whatever a rule changes gets saved.
 * A slice would run them through Immer, whose drafts and freezing cost more as history grows.
 */
export function defineRules<Rules extends Record<string, DataRule>>(
  feature: string,
  rules: Rules,
): RuleSet<Rules> {
  const entries = Object.entries(rules);
  return {
    actions: Object.fromEntries(
      entries.map(([name]) => [name, createAction(`${feature}/${name}`)]),
    ) as ActionsOf<Rules>,
    byType: Object.fromEntries(entries.map(([name, rule]) => [`${feature}/${name}`, rule])),
  };
}
