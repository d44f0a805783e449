import { createApi } from '@reduxjs/toolkit/query/react';
import sendRequest from './sendRequest';

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
