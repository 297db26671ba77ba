import preset from '@react-native/jest-preset';
import { AVAILABLE_GLOBALS } from '../../../scripts/hermesRuntime.cjs';
import { createNodePorts } from '../../support/nodePorts';

const ReactNativeEnvironment = require(preset.testEnvironment);

const JEST_GLOBALS = ['global', 'process'];

/** React Native's test environment, without the Node globals that a phone lacks. */
export default class HermesEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    for (const name of Object.getOwnPropertyNames(globalThis)) {
      if (![...AVAILABLE_GLOBALS, ...JEST_GLOBALS].includes(name)) delete this.global[name];
    }
    // Libraries test for this to choose their Hermes code paths.
    this.global.HermesInternal = {};
    // The stand-ins replace native code, so they run outside the sandbox, with all of Node.
    this.global.createNodePorts = createNodePorts;
  }
}
