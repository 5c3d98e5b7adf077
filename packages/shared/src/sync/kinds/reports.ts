import {
  reportProfileSchema,
  reportSchema,
  type Report,
  type ReportProfile,
} from '../../records/report';
import type { KindSpec } from '../kindSpec';

export const reports: KindSpec<Report> = {
  path: 'reports',
  noun: 'report',
  schema: reportSchema,
  allows: ['delete'],
  media: 'pdfKey',
  order: { by: 'createdAt', descending: true },
  restorable: false,
};

export const reportProfiles: KindSpec<ReportProfile> = {
  path: 'report-profiles',
  noun: 'report profile',
  schema: reportProfileSchema,
  allows: ['create', 'update'],
};
