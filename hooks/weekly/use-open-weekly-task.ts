export const useOpenWeeklyTask = (): boolean => false;
