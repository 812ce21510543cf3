// SCAFFOLD
export interface AppleSignIn {}
