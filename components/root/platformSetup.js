// A phone needs no set-up here. The browser's is in platformSetup.web.js.
