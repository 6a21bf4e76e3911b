import fc from 'fast-check';

// Set SEED to try other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20_270_106) });
