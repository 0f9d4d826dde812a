/**
 * Returns the `create`, `update` and `delete` mutation types of a REST resource at `url`.
 * A create or update carries `row`, which screens show until the server confirms it.
 */
export function defineRowMutations(entity, url) {
  return {
    create: {
      entity,
      operation: 'create',
      applyToRow: (row, mutation) => mutation.row,
      buildRequest: ({ rowId, values, updatedAt }) => ({
        method: 'post',
        url,
        data: { ...values, id: rowId, updatedAt },
      }),
    },
    update: {
      entity,
      operation: 'update',
      applyToRow: (row, mutation) => mutation.row,
      buildRequest: ({ rowId, values, updatedAt }) => ({
        method: 'put',
        url: `${url}/${rowId}`,
        data: { ...values, updatedAt },
      }),
    },
    delete: {
      entity,
      operation: 'delete',
      applyToRow: () => null,
      buildRequest: ({ rowId, updatedAt }) => ({
        method: 'delete',
        url: `${url}/${rowId}`,
        params: { updatedAt },
      }),
    },
  };
}
