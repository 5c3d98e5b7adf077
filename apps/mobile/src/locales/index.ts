import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { accounts } from './en-GB/accounts';
import { books } from './en-GB/books';
import { common } from './en-GB/common';
import { community } from './en-GB/community';
import { family } from './en-GB/family';
import { lessons } from './en-GB/lessons';
import { moments } from './en-GB/moments';
import { planner } from './en-GB/planner';
import { reports } from './en-GB/reports';

const translation = {
  common,
  accounts,
  moments,
  reports,
  books,
  planner,
  lessons,
  family,
  community,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en-GB',
  resources: { 'en-GB': { translation } },
  initAsync: false,
  // React never treats text as markup, and escaping would print "O&#39;Brien".
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18next.t;
