globalThis.fetch = globalThis.nodeNetwork.fetch;
