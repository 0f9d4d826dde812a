import { range } from 'lodash-es';
import { z } from 'zod';

const { TEST_SEED, TEST_RUN_COUNT } = z
  .object({
    TEST_SEED: z.coerce.number().int().default(1),
    TEST_RUN_COUNT: z.coerce.number().int().min(1).default(2),
  })
  .parse(process.env);

/** One seed for each run. `TEST_SEED=N TEST_RUN_COUNT=1` repeats the run with seed N. */
export const SEEDS = range(TEST_SEED, TEST_SEED + TEST_RUN_COUNT);
