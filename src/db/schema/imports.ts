export const IMPORT_TABLES: string[] = [];
