import { api } from './api';
import { write } from './endpoints';

export const { useDeleteMeMutation } = api.injectEndpoints({
  endpoints: (build) => ({ deleteMe: write(build, 'deleteMe') }),
});
