import { router } from 'expo-router';

export const openScenario = (id: string) => router.push(`/weekly/${id}`);
export const openPractice = (id: string) => router.push(`/weekly/practice/${id}`);
export const openArchive = () => router.push('/weekly/archive');
