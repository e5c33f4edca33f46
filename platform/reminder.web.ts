import type * as Native from './reminder';

export const hasReminder = false;
export const askToNotify: typeof Native.askToNotify = async () => false;
export const scheduleReminder: typeof Native.scheduleReminder = () => {};
