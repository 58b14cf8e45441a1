const { TestEnvironment } = require('jest-environment-node');
const WebSocket = require('ws');

/** React Native's environment, plus real network access: jest-expo replaces the global `fetch`. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.global.nodeNetwork = { fetch, WebSocket };
    // zrender reads it at import.
    this.global.self = this.global;
  }
};
