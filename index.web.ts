/* eslint-disable @typescript-eslint/no-require-imports -- Each must run at its own time. */

// Nothing runs at the script's top level. Libraries catch errors of their own as they load, and
// for an error made there V8 parses the whole bundle again, to find its line.
queueMicrotask(() => {
  require('./src/features/shell/opening').openEarly();
  // The pause lets the database's worker start, so that it loads while the router does.
  setTimeout(() => {
    // Named here, these are in the first script instead of being fetched one after the other.
    require('./src/app/_layout');
    require('./src/app/index');
    require('expo-router/entry');
  });
});
