import {createSlice} from '@reduxjs/toolkit';
import {z} from '../../../shared/lib/zod';

export const recoverySchema = z.nullable(z.enum(['restored', 'reset']));

/** How damaged data was handled. Stored, because recovery can happen with no screen open. */
export type Recovery = z.infer<typeof recoverySchema>;

export const recoverySlice = createSlice({
  name: 'recovery',
  initialState: null as Recovery,
  reducers: {
    recoveryAcknowledged: () => null,
  },
});

export const {recoveryAcknowledged} = recoverySlice.actions;
