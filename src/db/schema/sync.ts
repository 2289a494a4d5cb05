export const SYNC_TABLES: string[] = [];
