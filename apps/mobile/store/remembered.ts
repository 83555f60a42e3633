import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Choices and drafts that outlast the app being closed, but not a sign-out. */
export const rememberedSlice = createSlice({
  name: 'remembered',
  initialState: {} as Record<string, unknown>,
  reducers: {
    remember(remembered, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      remembered[payload.key] = payload.value;
    },
  },
});
