// The preset turns every asset into the number 1. The audio fake needs to tell the cues apart.
jest.mock('@assets/sounds/count_in.wav', () => ({ uri: 'count_in' }));
jest.mock('@assets/sounds/rest_end.wav', () => ({ uri: 'rest_end' }));
jest.mock('@assets/sounds/hush.wav', () => ({ uri: 'hush' }));
jest.mock('@assets/sounds/tick.wav', () => ({ uri: 'tick' }));
jest.mock('@assets/sounds/set_over.wav', () => ({ uri: 'set_over' }));
