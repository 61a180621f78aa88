import { useFocusEffect } from '@react-navigation/native';
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { notebookStored } from '@/services/storage/notebooks';

import { libraryRead, librarySlice } from './librarySlice';

/** The stored notebooks. They are followed only while the screen is in front, so that writing pays nothing for it. */
export function useLibrary(): ReturnType<typeof librarySlice.selectors.selectLibrary> {
  const dispatch = useDispatch<ThunkDispatch<unknown, unknown, UnknownAction>>();
  useFocusEffect(
    useCallback(() => {
      const read = (): void => void dispatch(libraryRead());
      read();
      return notebookStored.subscribe(read);
    }, [dispatch]),
  );
  return useSelector(librarySlice.selectors.selectLibrary);
}
