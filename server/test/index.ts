export * from './api.ts';
export * from './people.ts';
export * from './test-server.ts';
export * from './files.ts';
