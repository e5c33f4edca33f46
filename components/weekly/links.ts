import { router } from 'expo-router';

export const openScenario = (id: string) => router.navigate(`/weekly/${id}`);
export const openPractice = (id: string) => router.navigate(`/weekly/practice/${id}`);
export const openArchive = () => router.navigate('/weekly/archive');
