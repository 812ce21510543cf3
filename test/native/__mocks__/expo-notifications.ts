// Jest applies this to every test. jest-expo's own mock makes the synchronous calls asynchronous.
const createSubscription = () => ({ remove: jest.fn() });

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const getExpoPushTokenAsync = jest.fn(async () => ({ data: 'ExponentPushToken[first]' }));
export const addPushTokenListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
