import { api } from './api';
import { read, readPages, write } from './endpoints';

export const {
  useInstructorPagesInfiniteQuery,
  useGetInstructorQuery,
  useListStartsQuery,
  useBookLessonMutation,
  useChangeLessonMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    instructorPages: readPages(build, 'listInstructors', ['Instructors']),
    getInstructor: read(build, 'getInstructor', ['Instructors']),
    listStarts: read(build, 'listStarts', ['Instructors']),
    bookLesson: write(build, 'bookLesson', ['Trips', 'Instructors']),
    changeLesson: write(build, 'changeLesson', ['Trips', 'Instructors']),
  }),
});
