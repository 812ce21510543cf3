interface AppleId {
  name: string;
  /** Apple's stable `sub` for this person and this app. */
  subject: string;
}

export const APPLE_IDS = [
  { name: 'Mina', subject: '000101.5f1c0d6a9b7e4c21a3d8e0f47b62c915.0101' },
  { name: 'Théo', subject: '000202.8a3e7b10c4d94f6e92b5a1c03d7f6e48.0202' },
  { name: 'Wei', subject: '000303.c27d94e5f0a14b83b6e1d8a5903c4f7b.0303' },
] as const satisfies AppleId[];
