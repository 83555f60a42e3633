import { BookLessonScreen } from './BookLessonScreen';
import { InstructorListScreen } from './InstructorListScreen';
import { InstructorScreen } from './InstructorScreen';

export const lessonScreens = {
  Instructors: { screen: InstructorListScreen, linking: 'instructors' },
  Instructor: { screen: InstructorScreen, linking: 'instructors/:instructorId' },
  BookLesson: { screen: BookLessonScreen, linking: 'instructors/:instructorId/book' },
};
