import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

export const classes = (...values: ClassValue[]) => twMerge(clsx(values));
