import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { billingSlice } from '@/modules/billing';
import { catalogueSlice } from '@/modules/catalogue';
import { colorsSlice } from '@/modules/colors';
import { comfortSlice } from '@/modules/comfort';
import { eraserSlice } from '@/modules/eraser';
import { exportSlice } from '@/modules/export';
import { fontsSlice } from '@/modules/fonts';
import { lassoSlice } from '@/modules/lasso';
import { librarySlice } from '@/modules/library';
import { toolSlice } from '@/modules/notebook';
import { pensSlice } from '@/modules/pens';
import { plannerSlice } from '@/modules/planner';
import { preferencesSlice } from '@/modules/preferences';
import { sessionSlice } from '@/modules/session';
import { shapesSlice } from '@/modules/shapes';
import { textSlice } from '@/modules/text';
import { lastSyncSlice, syncSlice } from '@/modules/sync';

const REMEMBERED = [
  // These survive a restart. A field that a stored copy lacks takes its default.
  preferencesSlice,
  lassoSlice,
  plannerSlice,
  lastSyncSlice,
  colorsSlice,
  comfortSlice,
  pensSlice,
  fontsSlice,
  textSlice,
  eraserSlice,
  shapesSlice,
  exportSlice,
  sessionSlice,
  billingSlice,
  catalogueSlice,
] as const;

const reducer = combineSlices(
  // These start afresh.
  librarySlice,
  syncSlice,
  toolSlice,
  ...REMEMBERED,
);

export const store = configureStore({
  reducer: persistReducer<ReturnType<typeof reducer>>(
    {
      key: 'settings',
      storage: AsyncStorage,
      whitelist: REMEMBERED.map(({ reducerPath }) => reducerPath),
      stateReconciler: autoMergeLevel2,
      // By default a slow read is given up on, and the defaults are then saved over the user's settings.
      timeout: 0,
    },
    reducer,
  ),
  // redux-persist's own actions carry functions.
  middleware: (defaults) => defaults({ serializableCheck: false }),
});

export const persistor = persistStore(store);
