import { baseApi, listScreenTags } from './baseApi';

export const { useGetPortfolioQuery, useGetPropertyInsightsQuery, useListScorecardsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPortfolio: build.query({
      query: () => ({ url: '/portfolio' }),
      providesTags: [...listScreenTags('Portfolio'), 'Property'],
    }),
    getPropertyInsights: build.query({
      query: (propertyId) => ({ url: `/properties/${propertyId}/insights` }),
      providesTags: listScreenTags('Portfolio', 'PropertyDetail', 'PropertyInsights'),
    }),
    listScorecards: build.query({
      query: () => ({ url: '/scorecards' }),
    }),
  }),
});
