import { createSlice } from '@reduxjs/toolkit';
import { defineRules } from '../defineRules';

export const musicRules = defineRules('music', {});

export const musicSlice = createSlice({ name: 'music', initialState: {}, reducers: {} });
