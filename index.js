import { createPhonePorts } from './phone/createPhonePorts';
import { createStorePurchaseProvider } from './phone/purchases/createStorePurchaseProvider';
import { registerApp } from './phone/registerApp';

registerApp(createPhonePorts(createStorePurchaseProvider()));
