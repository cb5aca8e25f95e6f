import { createSlice } from '@reduxjs/toolkit';
import { defineRules } from '../defineRules';

export const lockRules = defineRules('lock', {});

export const lockSlice = createSlice({ name: 'lock', initialState: {}, reducers: {} });
