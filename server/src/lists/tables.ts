// SCAFFOLD
export interface ListTables {}
