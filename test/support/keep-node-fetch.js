// Expo's preset replaces fetch with a stub, and the tests speak real HTTP.
globalThis.nodeFetch = globalThis.fetch;
