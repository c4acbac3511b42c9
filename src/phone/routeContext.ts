// Alone in this module because require.context exists only in Metro, so Jest replaces the module.
export const routeContext = require.context('../app');
