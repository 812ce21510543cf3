// SCAFFOLD
export interface AdminTables {}
