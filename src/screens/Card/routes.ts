import type { Routes } from '../../navigation/route';

export type CardParams = {
  SpendCard: { childId: string };
};

export const cardRoutes: Routes<CardParams> = {};
