export * from './blocks';
export * from './entries';
export * from './errors';
export * from './fields';
export * from './format';
export * from './read';
export * from './run';
export * from './tool';
