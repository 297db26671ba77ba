import { createPhonePorts } from '../../phone/createPhonePorts';
import { registerApp } from '../../phone/registerApp';
import { createLocalPurchaseProvider } from '../purchases/createLocalPurchaseProvider';
import { storeStateFile } from './storeStateFile';

registerApp(createPhonePorts(createLocalPurchaseProvider(storeStateFile)));
