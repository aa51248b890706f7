/** Node's own `require`. Under Jest it loads ES modules and Node builds, and caches them per worker. */
export const requireWithNode = process.getBuiltinModule('module').createRequire(__filename);
