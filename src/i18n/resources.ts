import type { Language } from './languages';
import { BENGALI_RESOURCES } from './locales/bn/resources';
import { ENGLISH_RESOURCES } from './locales/en/resources';
import { SPANISH_RESOURCES } from './locales/es/resources';
import { HINDI_RESOURCES } from './locales/hi/resources';

export interface MessageTree {
  [key: string]: string | MessageTree;
}

export const RESOURCES: Record<Language, MessageTree> = {
  en: ENGLISH_RESOURCES,
  es: SPANISH_RESOURCES,
  hi: HINDI_RESOURCES,
  bn: BENGALI_RESOURCES,
};
