export * from './tables/configuration';
export * from './tables/lighting';
export * from './tables/sceneAndTime';
export * from './tables/sensor';
export * from './tables/vendor';
