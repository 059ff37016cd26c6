import { configureGlobal } from 'fast-check';

// A fixed seed makes every run repeatable. Set FAST_CHECK_SEED to explore other inputs.
configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });
