import { defineRules } from '../defineRules';

export const coachRules = defineRules('coach', {});
