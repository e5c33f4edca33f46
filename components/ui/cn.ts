import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; a later one overrides an earlier one for the same property. */
export const cn = (...classes: ClassValue[]): string => twMerge(clsx(classes));
