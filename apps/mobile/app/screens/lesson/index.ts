import { BookLessonScreen } from './BookLessonScreen';
import { InstructorScreen } from './InstructorScreen';
import { InstructorsScreen } from './InstructorsScreen';

export const lessonScreens = {
  Instructors: { screen: InstructorsScreen, linking: 'instructors' },
  Instructor: { screen: InstructorScreen, linking: 'instructors/:instructorId' },
  BookLesson: { screen: BookLessonScreen, linking: 'instructors/:instructorId/book' },
};
