/** The picker is always cancelled. */
export function createFakePhotoPicker() {
  return { pickPhoto: async () => null };
}
