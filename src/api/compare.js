import { baseApi, buildOwnerTags } from './baseApi';
import { definePagedQuery } from './pagination';

function getComparisonUrl(userId) {
  return `/compare/${encodeURIComponent(userId)}`;
}

const ratingPairsQuery = definePagedQuery(userId => ({
  url: `${getComparisonUrl(userId)}/items`,
}));

const compareApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // Each page has RatingPair items. The first also has the fields of the Comparison.
    getComparison: build.infiniteQuery({
      ...ratingPairsQuery,
      query: request =>
        request.pageParam
          ? ratingPairsQuery.query(request)
          : { url: getComparisonUrl(request.queryArg) },
      transformResponse: ({ commonItems, ...fields }) => ({
        ...fields,
        ...commonItems,
      }),
      providesTags: (result, error, userId) => buildOwnerTags(userId),
    }),
  }),
});

export const { useGetComparisonInfiniteQuery } = compareApi;
