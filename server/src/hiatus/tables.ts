// SCAFFOLD
export interface HiatusTables {}
