import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { Routes } from '@/hooks/useAppNavigation';
import { NotebookEditor } from '@/modules/editor';

export function EditorScreen({ route: { params } }: NativeStackScreenProps<Routes, 'Editor'>): ReactElement {
  return <NotebookEditor key={params.notebookId} {...params} />;
}
