import type { Routes } from '../../navigation/route';

export type ReportParams = {
  Report: { childId: string };
};

export const reportRoutes: Routes<ReportParams> = {
  Report: {
    for: ['parent', 'child'],
    load: () => import('./ChildReportScreen'),
  },
};
