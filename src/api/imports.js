import { baseApi } from './baseApi';
import { definePagedQuery } from './pagination';
import { buildUploadRequest } from './upload';

/** @typedef {import('./generated/api').components['schemas']} Schemas */

/** @param {{ file: object, options: Schemas['ImportOptions'] }} upload */
function buildImportRequest(url, { file, options }) {
  const fields = { options: JSON.stringify(options) };
  return buildUploadRequest({ method: 'post', url, file, fields });
}

const importsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Imports'] })
  .injectEndpoints({
    endpoints: build => ({
      getImports: build.infiniteQuery({
        ...definePagedQuery(() => ({ url: '/imports' })),
        providesTags: ['Imports'],
      }),
      previewImport: build.mutation({
        query: upload => buildImportRequest('/imports/preview', upload),
      }),
      createImport: build.mutation({
        query: ({ onUploadProgress, ...upload }) => ({
          ...buildImportRequest('/imports', upload),
          onUploadProgress,
        }),
        invalidatesTags: ['Imports'],
      }),
      undoImport: build.mutation({
        query: importId => ({ method: 'delete', url: `/imports/${importId}` }),
        invalidatesTags: ['Imports'],
      }),
    }),
  });

export const {
  useCreateImportMutation,
  useGetImportsInfiniteQuery,
  usePreviewImportMutation,
  useUndoImportMutation,
} = importsApi;
