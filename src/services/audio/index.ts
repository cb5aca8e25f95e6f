export { LazyEngine } from './lazyEngine';
export * from './tracks';
