import { router } from 'expo-router';

// navigate, not push: a double tap then opens one screen.

export const openCommand = (id: string) => router.navigate({ pathname: '/command/[id]', params: { id } });

export const openExplanation = (line?: string) => router.navigate({ pathname: '/explain', params: { line } });

export const openComparison = (id: string) => router.navigate({ pathname: '/compare/[id]', params: { id } });
