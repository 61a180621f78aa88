import { useEffect } from 'react';

import { resumeSession } from './enterSession';
import { reportFailure } from './reportFailure';

export function SessionResumer(): null {
  useEffect(() => void resumeSession().catch(reportFailure('lost')), []);
  return null;
}
