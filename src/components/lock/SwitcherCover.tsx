export { CoverSheet as SwitcherCover } from './CoverSheet';
