import { range } from 'lodash-es';
import { z } from 'zod';

const { FAULT_SEED, FAULT_RUN_COUNT } = z
  .object({
    FAULT_SEED: z.coerce.number().int().default(1),
    FAULT_RUN_COUNT: z.coerce.number().int().min(1).default(2),
  })
  .parse(process.env);

/** One seed for each run. `FAULT_SEED=N FAULT_RUN_COUNT=1` repeats the run with seed N. */
export const SEEDS = range(FAULT_SEED, FAULT_SEED + FAULT_RUN_COUNT);
