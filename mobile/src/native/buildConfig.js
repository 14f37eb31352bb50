import { Platform } from 'react-native';

// 10.0.2.2 is the Android emulator's alias for its host.
export const apiUrl = Platform.select({ android: 'http://10.0.2.2:3000', default: 'http://localhost:3000' });
