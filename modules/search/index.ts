import type { EditorFeature } from '@/modules/notebook';

import { MatchMarks } from './MatchMarks';

export { SearchIndexing } from './indexing';
export { Search } from './Search';

export const searchFeature: EditorFeature = { Overlay: MatchMarks };
