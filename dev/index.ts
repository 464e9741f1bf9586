// The dev entry. Each half loads native or browser code at import, so only one may be required.
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/entry');
else require('./device/entry');
