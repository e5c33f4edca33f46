import { router } from 'expo-router';

export const openCommand = (id: string) => router.push({ pathname: '/command/[id]', params: { id } });

export const openExplanation = (line?: string) => router.push({ pathname: '/explain', params: { line } });

export const openComparison = (id: string) => router.push({ pathname: '/compare/[id]', params: { id } });
