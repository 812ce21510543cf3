// SCAFFOLD
export interface AccountTables {}
