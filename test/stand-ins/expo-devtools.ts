// The real module dials a development server.
export const getDevToolsPluginClientAsync = async () => ({
  addMessageListener() {},
  sendMessage() {},
});
