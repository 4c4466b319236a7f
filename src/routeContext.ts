/** In a module of its own, which tests replace because Jest has no `require.context`. */
export const routeContext = require.context('./app', true, /\.tsx?$/);
