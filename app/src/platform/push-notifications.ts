// SCAFFOLD
export interface PushNotifications {}
