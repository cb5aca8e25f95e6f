import { MemoryStorage } from '../memoryStorage';

export const phoneStorage = new MemoryStorage();
export default phoneStorage;

beforeEach(() => phoneStorage.reset());
