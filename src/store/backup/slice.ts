import { createSlice } from '@reduxjs/toolkit';
import { defineRules } from '../defineRules';

export const backupRules = defineRules('backup', {});

export const backupSlice = createSlice({ name: 'backup', initialState: {}, reducers: {} });
