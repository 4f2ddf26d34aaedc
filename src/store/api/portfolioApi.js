import { baseApi } from './baseApi';

export const { useGetPortfolioQuery, useGetPropertyInsightsQuery, useListScorecardsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getPortfolio: build.query({
      query: () => ({ url: '/portfolio' }),
      providesTags: ['TurnList', 'Property'],
    }),
    getPropertyInsights: build.query({
      query: (propertyId) => ({ url: `/properties/${propertyId}/insights` }),
      providesTags: ['TurnList'],
    }),
    listScorecards: build.query({
      query: () => ({ url: '/scorecards' }),
    }),
  }),
});
