// Property tests repeat exactly. Set SEED to explore other cases.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 20) });
