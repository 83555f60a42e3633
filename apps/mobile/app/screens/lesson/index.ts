import { BookLessonScreen } from './BookLessonScreen';
import { InstructorsScreen } from './InstructorsScreen';

export const lessonScreens = {
  Instructors: { screen: InstructorsScreen, linking: 'instructors' },
  BookLesson: { screen: BookLessonScreen, linking: 'instructors/:instructorId/book' },
};
