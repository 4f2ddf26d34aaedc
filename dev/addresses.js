import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { listPorts } from './ports';

// The computer that served the bundle also runs the API and the mailbox.
const [hostname, appPort] = (Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri).split(':');
const ports = listPorts(Number(appPort));

export const API_URL = `http://${hostname}:${ports.api}`;
export const MAILBOX_URL = `http://${hostname}:${ports.mailbox}`;
