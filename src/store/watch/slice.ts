import { createSlice } from '@reduxjs/toolkit';
import { defineRules } from '../defineRules';

export const watchRules = defineRules('watch', {});

export const watchSlice = createSlice({ name: 'watch', initialState: {}, reducers: {} });
