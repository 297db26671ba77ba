import { I18nManager } from 'react-native';
import { LAUNCH_DIRECTION } from './layoutDirection';

// react-native-web's I18nManager is a left-to-right stub.
const isRTL = LAUNCH_DIRECTION === 'rtl';
Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
