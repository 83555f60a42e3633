import { api } from './api';
import { read } from './endpoints';

export const { useGetRunQuery } = api.injectEndpoints({
  endpoints: (build) => ({ getRun: read(build, 'getRun', ['Diary', 'Trips']) }),
});
