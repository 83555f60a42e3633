import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function BookLessonScreen(
  _props: StaticScreenProps<{ instructorId: string; moving?: string; repeating?: string }>,
): ReactNode {
  return <Screen title="BookLesson" />;
}
