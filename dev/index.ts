/* eslint-disable @typescript-eslint/no-require-imports -- Each branch throws when it is evaluated on the other platform. */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/startBrowserPreview');
else require('./startPhoneBuild');
